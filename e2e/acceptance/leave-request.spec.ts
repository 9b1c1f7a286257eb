import {
  button,
  expect,
  expectAccessible,
  formsOf,
  nextYear,
  shown,
  smallTeam,
  springDay,
  startLeave,
  test,
} from '../support';

test('check 2: leave submission', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam, holidays: [{ date: springDay(2), name: 'Spring Day' }] });
  const page = await signIn(people.deniz);

  await startLeave(page, springDay(0), springDay(4));
  const summary = page.getByTestId('leave-summary');
  await expect(summary).toContainText('4 working days');
  await expect(summary).toContainText('10 → 6 days');
  await expect(summary).toContainText('Spring Day');
  await expect(page.getByRole('listitem')).toHaveText([/Murat Demir/, /Selin Kaya/]);
  await expectAccessible(page);

  await button(page, 'Submit').click();
  await expect(page).toHaveURL(/\/form\/[\da-f-]{36}$/);
  await expect(shown(page, /^Pending$/).first()).toBeVisible();
  expect(await formsOf(people.deniz)).toMatchObject([{ status: 'pending', data: { workingDays: 4 } }]);

  const managerPage = await signIn(people.murat);
  await expect(shown(managerPage, 'Deniz Aksoy')).toBeVisible();
});

test('check 3: balance limit', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: { ...smallTeam, deniz: { manager: 'murat', entitled: 2 } } });
  const page = await signIn(people.deniz);

  await startLeave(page, springDay(0), springDay(2));
  await expect(
    shown(page, `Not enough annual leave: 2 days left for ${nextYear}, and this needs 3 days.`),
  ).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await expectAccessible(page);

  await page.getByLabel('Leave type').selectOption('Unpaid leave');
  await expect(button(page, 'Submit')).toBeEnabled();
});

test('check 4: half-day validation', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.deniz);

  await startLeave(page, springDay(0), springDay(1));
  await page.getByRole('switch', { name: 'Half day' }).click();
  await expect(shown(page, 'A half day must start and end on the same date.')).toBeVisible();
  await button(page, 'Submit').click();

  await page.getByLabel('End date').fill(springDay(0));
  await expect(page.getByTestId('leave-summary')).toContainText('0.5 working days');
  expect(await formsOf(people.deniz)).toEqual([]);
});
