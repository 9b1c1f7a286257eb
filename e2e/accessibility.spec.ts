// The screens and states that no other test holds axe against.
import { issueInvitation } from '../server/src/auth/access-service';
import { approveBy, decideOn, raiseCase } from '../server/test/support';
import { button, createLeave, expect, expectAccessible, openTab, sheet, shown, smallTeam, test } from './support';

test('the hosted pages of an invitation', async ({ newCompany, openApp }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz } = company.people;
  const { url } = await company.transact((scope) => issueInvitation(scope, deniz.id));
  const page = await openApp();

  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'Choose your password' })).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('New password').fill(deniz.password);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Your password is set')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`${url}?lang=tr`);
  await expect(page).toHaveTitle('Bu bağlantı artık geçerli değil · İK Onay');
  await expectAccessible(page);
});

test('empty, loading, failing and missing screens', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const draft = await createLeave(company, company.people.murat, {}, false);
  const page = await signIn(company.people.deniz);
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
  await expectAccessible(page);

  let fail = () => {};
  const held = new Promise<void>((resolve) => (fail = resolve));
  await page.route('**/forms/*', (route) => held.then(() => route.fulfill({ status: 500 })));
  await page.goto(`/app/form/${draft.id}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expectAccessible(page);
  fail();
  await expect(button(page, 'Retry')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();

  for (const [path, text] of [
    ['/notifications', 'No notifications yet'],
    [`/form/${draft.id}`, 'This form is no longer available'],
    ['/nowhere', 'There is no such page'],
  ] as const) {
    await page.goto(`/app${path}`);
    await expect(shown(page, text)).toBeVisible();
    await expectAccessible(page);
  }
});

test("an employee's returned form, a form about them, and signing out", async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, murat, selin } = company.people;
  const incident = await approveBy(await raiseCase(company, murat, deniz, { incidentDate: '2025-11-03' }), selin);
  const returned = await decideOn(murat, await createLeave(company, deniz), 'return', 'One day only.');
  const page = await signIn(deniz, { path: `/form/${incident.id}` });
  await expect(shown(page, 'This form is about you.')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/app/form/${returned.id}`);
  await expect(button(page, 'Edit and resubmit')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(sheet(page, 'Sign out?')).toBeVisible();
  await expectAccessible(page);
});

test('inviting by e-mail', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.admin);
  // This server has no mail server, so it would offer nobody.
  await page.route('**/admin/users/invitations*', (route) => route.fulfill({ json: { people: 3 } }));
  await page.goto('/app/admin/people');
  await button(page, 'Invite by e-mail').click();
  await expect(sheet(page, 'Invite 3 people?')).toBeVisible();
  await expectAccessible(page);
});

test('a sheet over a sheet is the only dialog, and Escape closes one at a time', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.murat, { path: '/stand-ins' });
  await button(page, 'Name a stand-in').click();
  await page.getByRole('button', { name: /^Stand-in:/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Selin Kaya');
  await expect(button(page, 'Save')).toHaveCount(0);
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await expect(button(sheet(page, 'Name a stand-in'), 'Save')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
