import { peopleEndpoints } from '@hr-approval/core';
import type { Page } from '@playwright/test';

import { approveBy, askLeave, inboxOf } from '../server/test/support';
import { runImport } from '../server/test/support/people-import';
import { button, completeSignIn, expect, expectAccessible, row, sheet, shown, test } from './support';

const people = {
  admin: { name: 'Aslı Demir', roles: ['admin' as const], manager: 'ceo' },
  ceo: { name: 'Cem Koç', unit: 'Board' },
  lead: { name: 'Leyla Işık', manager: 'ceo', unit: 'Plant' },
  peer: { name: 'Pınar Ak', manager: 'ceo', unit: 'Sales' },
  dev: { name: 'Deniz Su', manager: 'lead', unit: 'Plant/Depot' },
  ops: { name: 'Okan Er', manager: 'lead', unit: 'Plant/Depot' },
  intern: { name: 'İrem Tan', manager: 'dev', unit: 'Plant/Depot' },
  hr: { name: 'Hale Gür', roles: ['hr' as const] },
};

const confirm = (page: Page, name: string) => button(sheet(page), name).click();
const read = (admin, { id }) => admin.call(peopleEndpoints.get, { params: { id } });
const ask = (company, person) => askLeave(company, person, '2031-03-03', '2031-03-03', { leaveType: 'unpaid' });

async function pick(page: Page, field: string, name: string) {
  await row(page, `${field}:`).click();
  await row(sheet(page), name).click();
}

test('search, role pills and filters narrow the list', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people });
  const page = await signIn(company.people.admin, { path: '/admin/people?filter=no_manager' });
  await expect(row(page, 'Hale Gür')).toBeVisible();
  await expect(row(page, 'Cem Koç')).toBeHidden();

  await button(page, 'Remove the filter: No manager').click();
  await page.getByRole('radio', { name: 'Approver 3' }).click();
  await page.getByRole('searchbox').fill('ISIK');
  await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
  await expect(row(page, 'Leyla Işık')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Inactive', exact: true }).click();
  await expectAccessible(page);
  await confirm(page, 'Done');
  await button(page, 'Show everyone').click();
  await expect(page.getByRole('radio', { name: 'All 8' })).toBeVisible();
});

test('someone new is added, invited, and signs in by the link', async ({ newCompany, signIn, openApp }) => {
  const company = await newCompany({ people });
  const page = await signIn(company.people.admin, { path: '/admin/people' });
  await button(page, 'Add a person').click();
  await button(page, 'Add and invite').click();
  await expect(shown(page, 'Enter a name of up to 120 characters.')).toBeVisible();

  await page.getByLabel('Full name').fill('Yeni Kişi');
  await page.getByLabel('Login').fill('DEV');
  await pick(page, 'Manager', 'Leyla Işık');
  await button(page, 'Add and invite').click();
  await expect(shown(page, 'Deniz Su already signs in with this.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Login').fill('0042');
  await button(page, 'Add and invite').click();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await confirm(page, 'Copy the link');
  await expect(button(page, 'Copied')).toBeVisible();
  const first = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByTestId('invitation-link')).toHaveText(first);
  await expectAccessible(page);
  await confirm(page, 'Done');

  await button(page, 'Revoke').click();
  await confirm(page, 'Revoke');
  await button(page, 'Invite').click();
  const link = await page.getByTestId('invitation-link').innerText();
  const phone = await openApp();
  await phone.goto(first);
  await expect(phone.locator('[name=password]')).toBeHidden();
  await phone.goto(link);
  const password = 'a long sample passphrase';
  await phone.locator('[name=password]').fill(password);
  await phone.locator('[type=submit]').click();
  await expect(phone.locator('[name=password]')).toBeHidden();
  await phone.goto('/app/sign-in');
  await completeSignIn(phone, company.code, { login: '0042', password });
  await expect(phone.getByRole('tab').first()).toBeVisible();
});

test('without e-mail, Admin home leads to inviting an imported person by hand', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people });
  await ask(company, company.people.dev);
  await runImport(company, 'login,name,manager\n77,Yeni Kişi,lead');
  const page = await signIn(company.people.admin, { path: '/admin' });
  await row(page, '1 person has not been invited').click();
  await expect(shown(page, 'Open each one and tap Invite')).toBeVisible();
  await row(page, 'Yeni Kişi').click();
  await expect(button(page, 'Invite')).toBeInViewport();
  await button(page, 'Invite').click();
  await expect(page.getByTestId('invitation-link')).toContainText('/auth/invitation/');
});

test('a reset signs the person out at once', async ({ newCompany, signIn }) => {
  const { admin, dev } = (await newCompany({ people })).people;
  const phone = await signIn(dev);
  const page = await signIn(admin, { path: `/admin/people/${dev.id}` });
  await button(page, 'Reset sign-in').click();
  await expectAccessible(page);
  await confirm(page, 'Reset sign-in');
  await expect(page.getByTestId('invitation-link')).toBeVisible();
  await expect(phone).toHaveURL(/sign-in/);
});

test('the editor rules out loops, offers to move forms, and saves once', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people });
  const { admin, dev, peer } = company.people;
  await ask(company, dev);
  const page = await signIn(admin, { path: `/admin/people/${dev.id}` });

  await row(page, 'Manager:').click();
  await expect(row(page, 'Pınar Ak')).toBeVisible();
  await expect(sheet(page).getByText(/İrem Tan|Deniz Su/)).toBeHidden();
  await expectAccessible(page);
  await row(page, 'Pınar Ak').click();
  await expect(shown(page, '1 more comes along in their team. 1 form is waiting on the old manager.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Move the waiting form too' }).click();
  await pick(page, 'Unit', 'Sales');
  await page.getByRole('switch', { name: 'HR' }).click();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await read(admin, dev)).toMatchObject({
    managerId: peer.id,
    unitName: 'Sales',
    roles: ['employee', 'hr'],
    version: 2,
  });
  expect(await inboxOf(peer)).toHaveLength(1);
});

test("a conflict keeps both administrators' work", async ({ newCompany, signIn }) => {
  const { admin, dev } = (await newCompany({ people })).people;
  const page = await signIn(admin, { path: `/admin/people/${dev.id}`, live: false });
  await page.getByLabel('Full name').fill('Deniz Su Kaya');
  await page.getByRole('switch', { name: 'HR' }).click();
  const body = { version: 1, roles: ['approver' as const], unitId: null };
  await admin.call(peopleEndpoints.update, { params: { id: dev.id }, body });

  await button(page, 'Save').click();
  await expect(shown(page, 'Roles: Employee, Approver')).toBeVisible();
  await expect(page.getByLabel('Full name')).toHaveValue('Deniz Su Kaya');
  await expectAccessible(page);
  expect((await read(admin, dev)).version).toBe(2);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await read(admin, dev)).toMatchObject({
    displayName: 'Deniz Su Kaya',
    unitId: null,
    roles: ['employee', 'approver', 'hr'],
  });
});

test('several people move at once, after the effect is shown', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people });
  const { admin, lead, peer, dev, ops } = company.people;
  await Promise.all([ask(company, dev), ask(company, ops)]);
  const page = await signIn(admin, { path: `/admin/people/${lead.id}` });
  await button(page, 'Direct reports').click();
  await button(page, 'Select people to move').click();
  await button(page, 'Select all').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Move…').click();
  await pick(page, 'New manager', 'Pınar Ak');
  await expect(shown(page, '2 forms are waiting on the old manager.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Move the 2 waiting forms too' }).click();
  await expectAccessible(page);

  await admin.call(peopleEndpoints.update, { params: { id: ops.id }, body: { version: 1, login: '77' } });
  await confirm(page, 'Move');
  await expect(shown(page, 'so nobody was moved')).toBeVisible();
  await confirm(page, 'Move');
  await expect(shown(page, '2 people moved')).toBeVisible();
  await expect(button(page, 'Remove the filter: Reports to Pınar Ak')).toBeVisible();
  await expect(row(page, 'Okan Er')).toBeVisible();
  expect([(await read(admin, peer)).teamSize, (await inboxOf(peer)).length]).toEqual([3, 2]);
});

test('offboarding hands everything over, and reactivation brings the person back', async ({ newCompany, signIn }) => {
  const company = await newCompany({
    people,
    chains: { leave: [{ resolver: 'manager' }, { resolver: 'user', userId: 'lead' }] },
  });
  const { admin, lead, peer, dev } = company.people;
  await Promise.all([ask(company, dev), ask(company, lead)]);
  const page = await signIn(admin, { path: `/admin/people/${lead.id}` });
  await row(page, 'Offboard…').click();
  await expect(shown(page, 'Will report to Cem Koç')).toBeVisible();
  await pick(page, 'Successor', 'Pınar Ak');
  for (const text of [
    '2 direct reports',
    '1 form waiting on them',
    'Pınar Ak is named in their place',
    'Leave request',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Hand over and deactivate').click();
  await expectAccessible(page);
  await confirm(page, 'Offboard');

  await row(page, 'Reactivate').click();
  expect([(await read(admin, dev)).managerId, (await inboxOf(peer)).length]).toEqual([peer.id, 1]);
  await expectAccessible(page);
  await confirm(page, 'Reactivate');
  await expect(row(page, 'Deactivate')).toBeVisible();
});

test('the chart of reporting lines opens a level at a time', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people });
  await ask(company, company.people.dev);
  const page = await signIn(company.people.admin, { path: '/admin/chart' });
  await row(page, 'Cem Koç Board 6 people').click();
  await row(page, 'Leyla Işık Plant 3 people 1 form waiting').click();
  await row(page, 'Deniz Su').click();
  await expect(row(page, 'İrem Tan')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(row(page, 'Okan Er')).toBeVisible();
  await page.getByRole('navigation').getByRole('button', { name: 'Sample Company' }).click();
  await button(page, 'Edit Hale Gür').click();
  await expect(page.getByLabel('Full name')).toHaveValue('Hale Gür');
});

test('a chart with one person on top opens with their reports', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: { ...people, hr: { ...people.hr, manager: 'ceo' } } });
  const page = await signIn(company.people.admin, { path: '/admin/chart' });
  await expect(row(page, 'Cem Koç Board 7 people')).toBeVisible();
  await row(page, 'Leyla Işık Plant 3 people').click();
  await expect(row(page, 'Okan Er')).toBeVisible();
  await expect(page.getByRole('navigation')).toContainText(/Cem Koç.*Leyla Işık/);
});

test('units are created, renamed, moved and deleted', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people });
  const page = await signIn(company.people.admin, { path: '/admin/units' });
  await row(page, 'Plant 1 sub-unit 4 people').click();
  await button(page, 'New sub-unit').click();
  await page.getByLabel('Unit name').fill('depot');
  await confirm(page, 'Save');
  await expect(shown(page, 'There is already a unit with this name')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Unit name').fill('Kalite');
  await confirm(page, 'Save');

  await button(page, 'Edit Depot').click();
  await page.getByLabel('Unit name').fill('Warehouse');
  await pick(page, 'Parent unit', 'Top level');
  await expect(shown(page, '3 people move with it.')).toBeVisible();
  await expectAccessible(page);
  await confirm(page, 'Save');

  await button(page, 'Edit Kalite').click();
  await confirm(page, 'Delete unit');
  await confirm(page, 'Delete');
  await expect(shown(page, 'No sub-units')).toBeVisible();
  await button(page, 'All units').click();
  await expect(row(page, 'Warehouse 3 people')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit Warehouse').click();
  await confirm(page, 'Delete unit');
  await confirm(page, 'Delete');
  await expect(shown(page, 'Active people: 3')).toBeVisible();
  await expectAccessible(page);
  await confirm(page, 'Show the people');
  await expect(page.getByRole('radio', { name: 'All 3' })).toBeVisible();
});

test('a manager sees their own subtree and who is away', async ({ newCompany, signIn, server }) => {
  server.setClock('2031-03-03T09:00:00Z');
  const company = await newCompany({ people });
  const { lead, dev, intern, hr } = company.people;
  await approveBy(await ask(company, intern), dev, hr);
  const page = await signIn(lead, { path: '/team' });
  await expect(shown(page, '3 people in all')).toBeVisible();
  await row(page, 'Deniz Su').click();
  await expect(shown(page, /^Away until 3 Mar/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Who is away' }).click();
  await expect(shown(page, 'Away today')).toBeVisible();
  await expect(shown(page, 'İrem Tan')).toBeVisible();
  await expectAccessible(page);
});
