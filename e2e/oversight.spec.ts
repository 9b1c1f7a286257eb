import { calendarEndpoints, entitlementEndpoints, formEndpoints, peopleEndpoints } from '@hr-approval/core';

import { button, expect, expectAccessible, openTab, row, sheet, shown, test } from './support';
import { pickIn } from './support/chain-editor';

test.beforeEach(({ server }) => server.setClock('2027-03-01T09:00:00Z'));

const week = { startDate: '2027-04-19', endDate: '2027-04-24' };

test('Admin home leads to each thing that needs attention', async ({ server, newCompany, signIn }) => {
  const { people, formTypeIds } = await newCompany({
    people: {
      boss: {},
      admin: { manager: 'boss', entitled: 14 },
      worker: { manager: 'boss', entitled: 14 },
      stray: { entitled: 14 },
      leaver: { active: false },
    },
    chains: { disciplinary: [{ resolver: 'user', userId: 'leaver' }] },
  });
  const submit = (data: object) =>
    people.worker.call(formEndpoints.create, { body: { formTypeId: formTypeIds.leave, data, submit: true } });
  const { id } = await submit(week);
  server.setClock('2027-03-08T09:00:00Z');
  await submit({ leaveType: 'sick', startDate: '2027-05-03', endDate: '2027-05-03' });
  const page = await signIn(people.admin, { path: '/admin' });
  const visit = async (task: string, arrival: string) => {
    await row(page, task).click();
    await expect(shown(page, arrival).first()).toBeVisible();
    await button(page, 'Back').click();
  };

  await expect(row(page, 'Nobody holds the HR role')).toBeVisible();
  await expectAccessible(page);
  await visit('Leaver is inactive but still in a chain', 'This person is inactive. Choose someone else.');
  await visit('1 person has no manager', 'Stray');
  await visit('1 person has no annual leave for 2027', 'Give them all one figure');
  await visit('2027 has no holidays', 'No holidays in 2027');

  await row(page, '1 form is overdue').click();
  const forms = page.getByTestId('any-form');
  await expect(forms).toHaveText([/Worker.*Annual leave.*Waiting for Boss/]);
  await expect(page.getByRole('checkbox')).toHaveText(['Overdue']);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Disciplinary' }).click();
  await button(page, 'Clear the filters').click();
  await expect(forms).toHaveCount(2);
  await page.getByRole('searchbox').fill('stray');
  await expect(shown(page, 'No forms match')).toBeVisible();
  await page.getByRole('searchbox').fill('work');
  await forms.filter({ hasText: 'Annual leave' }).click();
  await expect(page).toHaveURL(new RegExp(`/form/${id}`));
});

test('the admin screens are closed to everyone else', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: { officer: { roles: ['hr'] } } });
  const page = await signIn(people.officer, { path: '/admin/audit' });
  await expect(shown(page, 'This is for administrators')).toBeVisible();
});

test('holidays and the counted week are edited, and pending leave follows', async ({ newCompany, signIn }) => {
  const { people, formTypeIds } = await newCompany({
    people: { worker: { entitled: 14 }, second: { roles: ['admin'] } },
  });
  const { id } = await people.worker.call(formEndpoints.create, {
    body: { formTypeId: formTypeIds.leave, data: week, submit: true },
  });
  const expectDays = (workingDays: number) =>
    expect
      .poll(async () => (await people.worker.call(formEndpoints.get, { params: { id } })).data)
      .toMatchObject({ workingDays });
  const page = await signIn(people.admin, { path: '/admin', live: false });

  await row(page, '2027 has no holidays').click();
  await button(page, "Add Turkey's public holidays").click();
  await expect(button(page, /Ramazan Bayramı arifesi.*Half day/)).toBeVisible();
  await expect(button(page, "Add Turkey's public holidays")).toBeHidden();
  await expectDays(4);

  await button(page, 'Add a holiday').click();
  await button(page, 'Save').click();
  await expect(sheet(page, 'Add a holiday').getByRole('alert')).toHaveText(['Enter a name.', 'Choose a date.']);
  await page.getByRole('textbox', { name: 'Name' }).fill('Founding day');
  await page.getByLabel('Date', { exact: true }).fill('2027-04-20');
  await page.getByRole('switch', { name: 'Half day' }).click();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expectDays(3.5);
  await button(page, /Founding day/).click();
  await button(page, 'Delete the holiday').click();
  await expectAccessible(page);
  await button(page, /^Delete$/).click();
  await expectDays(4);

  await button(page, 'Back').click();
  await expect(row(page, '2027 has no holidays')).toBeHidden();
  await button(page, 'Week and reminders').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  const reminders = page.getByRole('textbox', { name: 'Working days before a reminder' });
  await reminders.fill('31');
  await expect(shown(page, 'Enter a whole number from 1 to 30.')).toBeVisible();
  await reminders.fill('3');
  await people.second.call(calendarEndpoints.saveSettings, {
    body: { countedWeekdays: [1, 2, 3, 4, 5], reminderDays: 7, version: 1 },
  });
  await button(page, 'Save').click();
  await expect(shown(page, /Another administrator.*7 working days/)).toBeVisible();
  await expect(reminders).toHaveValue('3');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expectDays(5);
});

test('the year is opened, gaps are filled, and one entitlement is set with a reason', async ({
  newCompany,
  signIn,
}) => {
  const { people, formTypeIds } = await newCompany({ people: { worker: { entitled: { 2026: 14 } }, starter: {} } });
  const { admin, worker } = people;
  const page = await signIn(admin, { path: '/admin/entitlements' });
  const [days, reason] = ['Days of annual leave', 'Reason'].map((name) => page.getByRole('textbox', { name }));

  await row(page, 'Open the year').click();
  await page.getByRole('switch', { name: 'Move unused days forward' }).click();
  await page.getByRole('textbox', { name: 'At most, for each person' }).fill('4,5');
  await expect(shown(page, /^4.5$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open 2027').click();
  await button(sheet(page, 'Open 2027?'), 'Open 2027').click();
  await expect(page).toHaveURL(/\/admin\/entitlements$/);
  await row(page, 'Open the year').click();
  await expect(shown(page, 'To bring days over from 2026, turn on')).toBeVisible();
  await page.getByRole('switch', { name: 'Move unused days forward' }).click();
  await page.getByRole('textbox', { name: 'At most, for each person' }).fill('4,5');
  await expect(shown(page, 'There is nothing to copy or move.')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Give them all one figure').click();
  await days!.fill('16');
  await button(page, 'Save').click();
  await expect(shown(page, 'Say why, for the audit log.')).toBeVisible();
  await reason!.fill('Company policy');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Set for 2 people')).toBeVisible();

  const { id, version } = await worker.call(formEndpoints.create, {
    body: { formTypeId: formTypeIds.leave, data: week, submit: true },
  });
  await admin.call(formEndpoints.decide, { params: { id }, body: { action: 'approve', version } });
  await pickIn(page, "One person's entitlement", 'Worker');
  await expect(shown(page, '13.5 days left')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Set the entitlement for 2027').click();
  await days!.fill('4');
  await reason!.fill('Five years of service');
  await button(page, 'Save').click();
  await expect(shown(page, '5 days already used: the entitlement cannot be less.')).toBeVisible();
  await days!.fill('24.5');
  await button(page, 'Save').click();
  await expect(shown(page, '19.5 days left')).toBeVisible();
});

test('the audit log reads as sentences, with before and after, in both languages', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: { worker: { entitled: 14 }, boss: {} } });
  const { admin, worker, boss } = people;
  await admin.call(peopleEndpoints.update, {
    params: { id: worker.id },
    body: { managerId: boss.id, roles: ['hr'], version: 1 },
  });
  await admin.call(entitlementEndpoints.set, {
    params: { id: worker.id, year: 2027 },
    body: { annualEntitled: 20.5, reason: '<b>Seniority</b>' },
  });

  const expected = {
    en: [
      'Admin set the 2027 entitlement of Worker',
      'Annual leave days: 14 → 20.5',
      'Reason: <b>Seniority</b>',
      'Manager: None → Boss',
      'Roles: Employee → Employee, HR',
    ],
    tr: [
      'Admin, Worker için 2027 izin hakkını belirledi',
      'Yıllık izin günü: 14 → 20,5',
      'Roller: Çalışan → Çalışan, İK',
    ],
  };
  for (const language of ['en', 'tr'] as const) {
    const page = await signIn(admin, { language });
    await openTab(page, language === 'en' ? 'Admin' : 'Yönetim');
    await button(page, language === 'en' ? 'Audit log' : 'Denetim kaydı').click();
    for (const text of expected[language]) await expect(shown(page, text)).toBeVisible();
    await expectAccessible(page);
  }
});
