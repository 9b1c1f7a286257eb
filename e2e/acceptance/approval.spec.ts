import { readForm, usedDaysOf } from '../../server/test/support';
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
  openTab,
  sheet,
  shown,
  smallTeam,
  springDay,
  test,
  timeline,
} from '../support';

test('check 5: two-step approval', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam, holidays: [springDay(2)] });
  const { deniz, murat, selin } = company.people;
  await createLeave(company, deniz, { endDate: springDay(4) });
  const requester = await signIn(deniz);

  const manager = await signIn(murat);
  await inboxRows(manager).getByText('Deniz Aksoy').click();
  await expect(timeline(manager)).toContainText('Waiting for you');
  await expectAccessible(manager);
  await decideInApp(manager, 'Approve');
  await expect(formStatus(manager)).toHaveText(/Pending.*Step 2 of 2/);
  expect(await usedDaysOf(deniz, nextYear)).toBe(0);

  const hr = await signIn(selin);
  await inboxRows(hr).getByText('Deniz Aksoy').click();
  await decideInApp(hr, 'Approve');

  await requester.getByTestId('toast').getByText('Your form was approved').click();
  await expect(formStatus(requester)).toHaveText('Approved');
  await expect(timeline(requester)).toHaveText(/Deniz Aksoy submitted.*Murat Demir approved.*Selin Kaya approved/);
  await expect(formStatus(hr)).toHaveText('Approved');
  expect(await usedDaysOf(deniz, nextYear)).toBe(4);

  await button(requester, 'Back').click();
  await openTab(requester, 'Notifications');
  await expect(requester.getByRole('button', { name: /Your form was approved/ })).toBeVisible();
});

test('check 6: return requires a comment', async ({ pending, signIn }) => {
  const { deniz, murat, form } = pending;
  const page = await signIn(murat);
  await inboxRows(page).getByText('Deniz Aksoy').click();

  await decideInApp(page, 'Return');
  await expect(sheet(page).getByRole('alert')).toHaveText('Write a comment to explain why.');
  await sheet(page).getByRole('textbox').fill('  \n ');
  await button(sheet(page), 'Return').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Write a comment to explain why.');
  await expectAccessible(page);
  expect(await readForm(deniz, form)).toMatchObject({ status: 'pending', version: form.version });

  await sheet(page).getByRole('textbox').fill('Please move it by a week.');
  await button(sheet(page), 'Return').click();
  await expect(formStatus(page)).toHaveText('Returned');
  await expect(timeline(page)).toHaveText(/Murat Demir returned it.*Please move it by a week\./);
});

for (const live of [true, false]) {
  test(`check 11: concurrent decision, ${live ? 'with' : 'without'} the live stream`, async ({ pending, signIn }) => {
    const { deniz, murat, form } = pending;
    const first = await signIn(murat, { live, path: `/form/${form.id}` });
    const second = await signIn(murat, { live, path: `/form/${form.id}` });
    await button(second, 'Approve').click();

    await decideInApp(first, 'Approve');
    await expect(shown(first, 'You approved the form')).toBeVisible();
    if (!live) {
      const reply = second.waitForResponse('**/decisions');
      await button(sheet(second), 'Approve').click();
      expect((await reply).status()).toBe(409);
    }

    await expect(second.getByText(formChanged, { exact: true })).toBeVisible();
    await expect(sheet(second)).toContainText(/Murat Demir approved · \d+ \w+, \d\d:\d\d/);
    await expect(button(sheet(second), 'Approve')).toBeDisabled();
    await button(sheet(second), 'Go back').click();
    await expect(formStatus(second)).toContainText('Step 2 of 2');
    await expect(second.getByText(formChanged, { exact: true })).toBeVisible();
    await expect(button(second, 'Approve')).toHaveCount(0);

    await expect(first.getByText(formChanged)).toHaveCount(0);
    expect((await readForm(deniz, form)).timeline.map(({ action }) => action)).toEqual(['submit', 'approve']);
  });
}
