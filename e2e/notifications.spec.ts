import { formEndpoints, profileEndpoints } from '@hr-approval/core';

import { button, createLeave, expect, expectAccessible, openTab, shown, smallTeam, springDay, test } from './support';

test('a decision arrives as a push that opens its form', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, murat } = company.people;
  const { id, version } = await createLeave(company, deniz);
  const page = await signIn(deniz, { path: '/my-forms' });
  await expect(page.getByTestId('my-form')).toContainText('Pending');
  // Away first, so that the stream waited for cannot be the old page's.
  await page.goto('about:blank');
  const listening = page.waitForResponse('**/events');
  await page.goto('/app/my-forms');
  await listening;

  await murat.call(formEndpoints.decide, {
    params: { id },
    body: { action: 'reject', comment: 'Stock count', version },
  });
  await expect(page.getByTestId('my-form')).toContainText('Rejected');
  await page.getByTestId('toast').getByRole('button').click();
  await expect(shown(page, 'Stock count').first()).toBeVisible();
  await expect.poll(() => deniz.call(profileEndpoints.counts)).toMatchObject({ unreadNotifications: 0 });
});

test('the history counts what is unread, and leads to each form', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, murat } = company.people;
  await createLeave(company, deniz);
  const newest = await createLeave(company, deniz, { startDate: springDay(7), endDate: springDay(7) });
  const page = await signIn(murat);
  const unread = page.getByRole('button', { name: /^Unread/ });

  await page.getByRole('tab', { name: 'Notifications, 2' }).click();
  await expect(unread).toHaveCount(2);
  await expectAccessible(page);
  await unread.first().click();
  await expect(page).toHaveURL(`/app/form/${newest.id}`);
  await button(page, 'Back').click();
  await expect(unread).toHaveCount(1);

  await button(page, 'Mark all as read').click();
  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(unread).toHaveCount(0);
});

test('the device registers, and the local channel emits on demand', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { id } = await createLeave(company, company.people.deniz);
  const page = await signIn(company.people.deniz, { path: '/my-forms' });
  await expect(page.getByTestId('my-form')).toBeVisible();
  await expect
    .poll(() => company.transact(({ db }) => db.selectFrom('push_tokens').select('platform').execute()))
    .toEqual([{ platform: 'web' }]);

  await openTab(page, 'Profile');
  await button(page, 'Show a test notification').click();
  await button(page, 'This is a test notification').click();
  await expect(page).toHaveURL(`/app/form/${id}`);
});
