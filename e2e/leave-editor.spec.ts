import { entitlementEndpoints, formEndpoints } from '@hr-approval/core';

import {
  button,
  createLeave,
  expect,
  expectAccessible,
  formsOf,
  loseNextReply,
  nextYear,
  openTab,
  shown,
  smallTeam,
  springDay,
  startLeave,
  test,
} from './support';

const detailUrl = /\/form\/[\da-f-]{36}$/;

for (const timeZone of ['America/Toronto', 'Europe/Istanbul', 'Pacific/Auckland']) {
  test(`a picked date stays the same in ${timeZone}`, async ({ newCompany, signIn }) => {
    const { people } = await newCompany({ people: smallTeam });
    const page = await signIn(people.deniz, { timeZone });
    const [monday, friday] = [springDay(0), springDay(4)];

    await startLeave(page, monday, friday);
    await expect(page.getByTestId('leave-summary')).toContainText('5 working days');
    await button(page, 'Save draft').click();
    await expect(page).toHaveURL(detailUrl);
    expect(await formsOf(people.deniz)).toMatchObject([{ data: { startDate: monday, endDate: friday } }]);

    await button(page, 'Back').click();
    await shown(page, `${Number(monday.slice(8))} – ${Number(friday.slice(8))} Mar ${nextYear}`).click();
    await expect(page.getByLabel('Start date')).toHaveValue(monday);
    await expect(page.getByLabel('End date')).toHaveValue(friday);
  });
}

test('an open request can be sent as soon as everyone is given annual leave', async ({ newCompany, signIn }) => {
  const { admin, starter } = (await newCompany({ people: { starter: { manager: 'admin' } } })).people;
  const page = await signIn(starter);
  await startLeave(page, springDay(0));
  await expect(shown(page, `No annual leave has been set for ${nextYear}.`)).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();

  const body = { annualEntitled: 14, reason: 'Policy' };
  await admin.call(entitlementEndpoints.fill, { params: { year: nextYear }, body });
  await button(page, 'Submit').click();
  await expect(page).toHaveURL(detailUrl);
});

test('a date can be typed key by key', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.deniz, { path: '/form/new' });

  await page.getByLabel('Start date').pressSequentially(`0303${nextYear}`);
  await expect(page.getByLabel('End date')).toHaveValue(`${nextYear}-03-03`);
  await page.getByLabel('End date').pressSequentially(`0404${nextYear}`);
  await expect(page.getByLabel('Start date')).toHaveValue(`${nextYear}-03-03`);
  await expect(page.getByLabel('End date')).toHaveValue(`${nextYear}-04-04`);
});

test('a double tap makes one form', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.deniz);

  await startLeave(page, springDay(0));
  await button(page, 'Submit').evaluate((submit: HTMLElement) => {
    submit.click();
    submit.click();
  });
  await expect(page).toHaveURL(detailUrl);
  expect(await formsOf(people.deniz)).toMatchObject([{ status: 'pending' }]);
});

test('after a time-out, Retry finds the form that did arrive', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.deniz);
  await page.clock.install({ time: await page.evaluate(() => Date.now()) });

  await startLeave(page, springDay(0));
  await page.route('**/forms', (route) => void route.fetch(), { times: 1 });
  await button(page, 'Submit').click();
  await expect.poll(() => formsOf(people.deniz)).toHaveLength(1);
  await page.clock.fastForward(16_000);
  await expect(shown(page, 'The server is taking too long. Try again.')).toBeVisible();

  await page.getByLabel('Reason').fill('Added while waiting');
  await button(page, 'Retry').click();
  await expect(page).toHaveURL(detailUrl);
  expect(await formsOf(people.deniz)).toMatchObject([{ status: 'pending', data: { reason: 'Added while waiting' } }]);
});

test('a submission whose reply was lost shows as done', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.deniz);

  await startLeave(page, springDay(0));
  await loseNextReply(page, '**/decisions');
  await button(page, 'Submit').click();
  await button(page, 'Retry').click();
  await expect(page).toHaveURL(detailUrl);
  expect(await formsOf(people.deniz)).toMatchObject([{ status: 'pending', timeline: [{ action: 'submit' }] }]);
});

test('other pending leave is warned of, and a refusal keeps the draft', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz } = company.people;
  await createLeave(company, deniz, { startDate: springDay(0), endDate: springDay(9) });
  const page = await signIn(deniz);

  await startLeave(page, springDay(14), springDay(16));
  await expect(shown(page, 'Your other pending requests take 8 days.')).toBeVisible();

  await page.getByLabel('Start date').fill(springDay(9));
  await expect(shown(page, 'These dates overlap other leave')).toBeVisible();
  await button(page, 'Submit').click();
  await expect.poll(() => formsOf(deniz)).toMatchObject([{ status: 'draft' }, { status: 'pending' }]);

  await page.getByLabel('Start date').fill(springDay(15));
  await expect(shown(page, 'These dates overlap other leave')).toBeHidden();
  await button(page, 'Submit').click();
  await expect(page).toHaveURL(detailUrl);
  expect(await formsOf(deniz)).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
});

test('with nobody to approve, the message says what to fix', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: { admin: { entitled: 10 } } });
  const page = await signIn(people.admin);

  await startLeave(page, springDay(0));
  await button(page, 'Submit').click();
  await expect(shown(page, 'Ask an administrator to give someone else the HR role.')).toBeVisible();
  await expect.poll(() => formsOf(people.admin)).toMatchObject([{ status: 'draft' }]);
});

test('unsaved text is not left without a question, and a draft can be deleted', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  await createLeave(company, company.people.deniz, { reason: 'Wedding' }, false);
  const page = await signIn(company.people.deniz, { path: '/my-forms' });

  await page.getByTestId('my-form').click();
  await page.getByLabel('Reason').fill('Wedding in Izmir');
  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Reason')).toHaveValue('Wedding in Izmir');
  // The app cancels the browser's step back, so there is no navigation to wait for.
  void page.goBack().catch(() => undefined);
  await button(page, 'Discard').click();

  await page.getByTestId('my-form').click();
  await expect(page.getByLabel('Reason')).toHaveValue('Wedding');
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Create your first leave request')).toBeVisible();
  expect(await formsOf(company.people.deniz)).toEqual([]);
});

test('a returned form is edited beside the comment, and resubmitted', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, murat } = company.people;
  const { id, version } = await createLeave(company, deniz);
  await murat.call(formEndpoints.decide, {
    params: { id },
    body: { action: 'return', comment: 'One day only', version },
  });
  const page = await signIn(deniz);

  await openTab(page, 'My forms');
  await expect(page.getByTestId('my-form')).toContainText('Returned');
  await expectAccessible(page);
  await page.getByTestId('my-form').click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Returned by Murat Demir' })).toContainText('One day only');
  await page.getByLabel('End date').fill(springDay(0));
  await button(page, 'Resubmit').click();

  await expect(page).toHaveURL(detailUrl);
  await expect(shown(page, 'This form changed; reloaded')).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByTestId('my-form')).toContainText(/Pending.*1 working day/);
});
