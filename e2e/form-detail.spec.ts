import { calendarEndpoints } from '@hr-approval/core';

import { approveBy, decideOn, readForm, usedDaysOf } from '../server/test/support';
import {
  button,
  createLeave,
  decideInApp,
  expect,
  expectAccessible,
  formChanged,
  formStatus,
  inboxRows,
  nextYear,
  sheet,
  shown,
  smallTeam,
  springDay,
  springText,
  test,
  timeline,
  widerTeam,
} from './support';

test('the approver sees the balance, the team and what is unusual', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, isik, murat, selin } = company.people;
  await approveBy(await createLeave(company, emre, { leaveType: 'sick' }), murat, selin);
  await createLeave(company, isik, { startDate: springDay(3), endDate: springDay(8) });
  await createLeave(company, deniz, { startDate: springDay(7), endDate: springDay(15) });
  const form = await createLeave(company, deniz, { endDate: springDay(3) });
  const page = await signIn(murat, { path: `/form/${form.id}` });

  await expect(page.getByTestId('balance')).toHaveText(/Left now\s*10 days\s*If approved\s*6 days.*7 days more/);
  await expect(shown(page, 'It fits by itself, but not together with')).toBeVisible();
  const team = page.getByTestId('team');
  await expect(team).toContainText(`Emre ÇelikAway · ${springText(0, 1)}`);
  await expect(team).toContainText(`Işık YılmazHas asked · ${springText(3, 8)}`);
  await expect(team).not.toContainText('Sick');
  await expectAccessible(page);
});

test('a tapped row shows what it knows before the form has loaded', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const page = await signIn(company.people.murat);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(/\/forms\/[\w-]{36}$/, (route) => held.then(() => route.continue()));
  await createLeave(company, company.people.deniz, { reason: 'Moving house' });

  await inboxRows(page).getByText('Deniz Aksoy').click();
  await expect(page.getByTestId('form-fields')).toContainText('Annual leave');
  await expect(timeline(page)).toHaveCount(0);
  release();
  await expect(page.getByTestId('form-fields')).toContainText('Moving house');
  await expect(page.getByText(formChanged)).toHaveCount(0);
});

test('after a decision the next waiting form is offered', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, murat } = company.people;
  await createLeave(company, deniz);
  await createLeave(company, emre);
  const page = await signIn(murat);
  await inboxRows(page).getByText('Deniz Aksoy').click();

  await decideInApp(page, 'Approve');
  await expect(shown(page, /It is now with .*Selin Kaya/)).toBeVisible();
  await button(page, 'Next form: Emre Çelik').click();
  await expect(timeline(page)).toContainText('Emre Çelik submitted');
  await decideInApp(page, 'Reject', 'Deniz is away then.');
  await button(page, 'Back to Inbox').click();
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
});

test('a requester withdraws a pending form, and opens a draft for editing', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz } = company.people;
  const form = await createLeave(company, deniz);
  const page = await signIn(deniz, { path: `/form/${form.id}` });
  await expect(timeline(page)).toHaveText(/Waiting for Murat Demir.*Selin Kaya.*Step 2 · HR · Expected/);
  await expect(button(page, 'Approve')).toHaveCount(0);
  await decideInApp(page, 'Withdraw');
  await expect(formStatus(page)).toHaveText('Withdrawn');
  await expect(page.getByText(formChanged)).toHaveCount(0);

  const draft = await createLeave(company, deniz, { endDate: null, reason: 'Not sure yet' }, false);
  await page.goto(`/app/form/${draft.id}`);
  await expect(page.getByTestId('form-fields')).toContainText('Not filled in');
  await button(page, 'Edit').click();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Not sure yet');
});

test('a resubmission shows what changed, and is no conflict for its sender', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, murat } = company.people;
  const form = await createLeave(company, deniz, { endDate: springDay(4) });
  await decideOn(murat, form, 'return', 'Three days at most.');
  const page = await signIn(deniz, { path: `/form/${form.id}` });
  await expect(page.getByRole('status')).toHaveText(/Murat Demir returned it.*Three days at most\./);

  await button(page, 'Edit and resubmit').click();
  await page.getByLabel('End date').fill(springDay(2));
  await button(page, 'Resubmit').click();
  const change = `End date ${Number(springDay(4).slice(8))} → ${springText(2)}`;
  await expect(timeline(page).getByRole('list', { name: 'Round 1' })).toContainText('Three days at most.');
  await expect(timeline(page).getByRole('list', { name: 'Round 2' })).toContainText(`${change}Working days 5 → 3`);
  await expect(page.getByText(formChanged)).toHaveCount(0);

  const manager = await signIn(murat, { path: `/form/${form.id}` });
  await expect(manager.getByRole('status')).toContainText(change);
});

test('the timeline says why a step was skipped and why HR was added', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam, chains: { leave: [{ resolver: 'manager' }] } });
  const { murat } = company.people;
  const form = await createLeave(company, murat);
  const page = await signIn(murat, { path: `/form/${form.id}` });
  await expect(timeline(page).getByRole('listitem')).toHaveText([
    /Murat Demir submitted/,
    /Step skipped.*Direct manager.*There is no manager at this level\./,
    /Waiting for Selin Kaya.*HR is added, because a form is never approved by skipping\./,
  ]);
});

test('a 12-step chain with long comments reads well at 320 points, also in large text', async ({
  newCompany,
  signIn,
}) => {
  const keys = Array.from({ length: 12 }, (_, index) => `approver${index + 1}`);
  const approvers = Object.fromEntries(
    keys.map((key, index) => [key, { name: `Abdurrahman Karaosmanoğlu ${index + 1}` }]),
  );
  const company = await newCompany<string>({
    people: { ...smallTeam, ...approvers },
    chains: { leave: keys.map((userId) => ({ resolver: 'user', userId })) },
  });
  const { people } = company;
  const comment = `${'x'.repeat(90)} ${'The handover plan looks sound to me. '.repeat(50)}Last words.`;
  let form = await createLeave(company, people.deniz!);
  for (const key of keys.slice(0, 8)) form = await decideOn(people[key]!, form, 'approve', comment);
  const page = await signIn(people.approver9!, { path: `/form/${form.id}`, viewport: { width: 320, height: 568 } });

  const stops = timeline(page).getByRole('listitem');
  await expect(stops).toHaveCount(13);
  await expect(formStatus(page)).toContainText('Step 9 of 12');
  await expect(stops.nth(1)).not.toContainText('Last words.');
  await button(stops.nth(1), 'Read all').click();
  await expect(stops.nth(1)).toContainText('Last words.');
  await expectAccessible(page);

  const spills = () =>
    stops.evaluateAll((rows) =>
      rows.flatMap((row) => {
        const frame = row.getBoundingClientRect();
        return [...row.lastElementChild!.querySelectorAll('*')]
          .filter((part) => {
            const { right, bottom } = part.getBoundingClientRect();
            return right > innerWidth || bottom > frame.bottom + 1 || part.scrollWidth > part.clientWidth + 1;
          })
          .map((part) => part.textContent);
      }),
    );
  expect(await spills()).toEqual([]);
  await page.addStyleTag({
    content: '[data-testid=timeline] [dir=auto] { font-size: 26px !important; line-height: 34px !important }',
  });
  expect(await spills()).toEqual([]);

  await decideInApp(page, 'Approve');
  await expect(formStatus(page)).toContainText('Step 10 of 12');
  expect(await readForm(people.deniz!, form)).toMatchObject({ currentStepOrder: 10 });
});

test('an administrator reassigns a waiting step, with a reason', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, admin } = company.people;
  const form = await createLeave(company, deniz);
  const page = await signIn(admin, { path: `/form/${form.id}` });

  await decideInApp(page, 'Reassign');
  await expect(sheet(page).getByRole('alert')).toHaveText([
    'Choose who should take the step.',
    'Write a comment to explain why.',
  ]);
  await expectAccessible(page);
  await page.getByRole('button', { name: /^New approver/ }).click();
  await expect(button(page, 'Emre Çelik')).toBeVisible();
  await expect(sheet(page)).not.toContainText(/Deniz Aksoy|Murat Demir/);
  await button(page, 'Emre Çelik').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Murat is travelling.');
  await button(sheet(page), 'Reassign').click();

  await expect(timeline(page)).toHaveText(
    /Admin reassigned the step.*Murat Demir → Emre Çelik.*Murat is travelling\..*Waiting for Emre Çelik/,
  );
  expect((await readForm(emre, form)).allowedActions).toContain('approve');
});

test('an administrator shortens approved leave, then cancels it', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, murat, selin, admin } = company.people;
  const form = await approveBy(await createLeave(company, deniz, { endDate: springDay(4) }), murat, selin);
  const page = await signIn(admin, { path: `/form/${form.id}` });

  await button(page, 'Correct').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('She came back early.');
  await page.getByLabel('End date').fill(springDay(8));
  await button(sheet(page), 'Correct').click();
  await expect(sheet(page).getByRole('alert')).toHaveText(`Choose a date within ${springText(0, 4)}.`);
  await page.getByLabel('End date').fill(springDay(2));
  await expect(sheet(page)).toContainText('Working days: 5 → 3');
  await expectAccessible(page);
  await button(sheet(page), 'Correct').click();
  await expect(formStatus(page)).toHaveText(/Approved.*Shortened/);
  await expect(timeline(page)).toHaveText(/Admin shortened the leave.*Working days 5 → 3.*She came back early\./);
  expect(await usedDaysOf(deniz, nextYear)).toBe(3);

  await button(page, 'Correct').click();
  await page.getByRole('radio', { name: 'Cancel leave' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Entered by mistake.');
  await button(sheet(page), 'Correct').click();
  await expect(formStatus(page)).toHaveText(/Approved.*Cancelled/);
  await expect(button(page, 'Correct')).toHaveCount(0);
  expect(await usedDaysOf(deniz, nextYear)).toBe(0);
});

test('approved leave that a new holiday touches is flagged, and recounted', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, murat, selin, admin } = company.people;
  const form = await approveBy(await createLeave(company, deniz), murat, selin);
  await admin.call(calendarEndpoints.addHoliday, {
    body: { date: springDay(1), name: 'Founders’ day', halfDay: false },
  });
  const page = await signIn(admin, { path: `/form/${form.id}` });
  await expect(page.getByRole('status')).toContainText('Holidays or the working week changed after approval.');

  await decideInApp(page, 'Correct', 'A new holiday.');
  await expect(timeline(page)).toHaveText(/Admin recounted the leave.*Working days 2 → 1/);
  await expect(shown(page, 'Needs a recount')).toHaveCount(0);
  expect(await usedDaysOf(deniz, nextYear)).toBe(1);
});

test('in a firm without HR, the owner is told that the second step is theirs too', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: { baker: { manager: 'admin', entitled: 10 } } });
  const { id } = await createLeave(company, company.people.baker);
  const page = await signIn(company.people.admin, { path: `/form/${id}` });

  await decideInApp(page, 'Approve');
  await expect(shown(page, 'The next step is waiting for you too.')).toBeVisible();
});
