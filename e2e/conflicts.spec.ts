import { formEndpoints } from '@hr-approval/core';

import { decideOn, readForm } from '../server/test/support';
import {
  button,
  createLeave,
  decideInApp,
  expect,
  expectAccessible,
  formChanged,
  formStatus,
  hrOnly,
  inboxRows,
  loseNextReply,
  setOffline,
  sheet,
  shown,
  smallTeam,
  springDay,
  springText,
  test,
  timeline,
  widerTeam,
} from './support';

for (const live of [true, false]) {
  test(`a changed form keeps the comment and needs a fresh tap, ${live ? 'with' : 'without'} the live stream`, async ({
    newCompany,
    signIn,
  }) => {
    const company = await newCompany({ people: widerTeam, chains: hrOnly });
    const { deniz, selin, hakan } = company.people;
    let form = await createLeave(company, deniz);
    const page = await signIn(selin, { live });
    await button(page, 'Approve the form from Deniz Aksoy').click();
    await button(page, 'Add a comment').click();
    await sheet(page).getByRole('textbox').fill('Enjoy the break.');

    form = await decideOn(hakan, form, 'return', 'Take the whole week.');
    const data = { ...form.data, endDate: springDay(4) };
    form = await deniz.call(formEndpoints.update, { params: { id: form.id }, body: { data, version: form.version } });
    form = await decideOn(deniz, form, 'resubmit');
    if (!live) await button(sheet(page), 'Approve').click();

    await expect(sheet(page)).toContainText(
      /This form changed; reloaded.*Hakan Öz returned it.*Deniz Aksoy resubmitted.*Working days 2 → 5/,
    );
    await expect(sheet(page)).toContainText(`${springText(0, 4)} · 5 days`);
    await expect(button(sheet(page), 'Approve')).toBeDisabled();
    await expectAccessible(page);
    expect(await readForm(deniz, form)).toMatchObject({ status: 'pending', version: form.version });

    await button(page, 'Go on with this version').click();
    await button(sheet(page), 'Approve').click();
    await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
    expect((await readForm(deniz, form)).timeline.at(-1)).toMatchObject({
      action: 'approve',
      comment: 'Enjoy the break.',
    });
  });

  test(`a decision whose reply was lost shows as done on Retry, ${live ? 'with' : 'without'} the live stream`, async ({
    pending,
    signIn,
  }) => {
    const { deniz, murat, form } = pending;
    const page = await signIn(murat, { live, path: `/form/${form.id}` });

    await loseNextReply(page, '**/decisions');
    await decideInApp(page, 'Reject', 'We are short of people.');
    await expect(button(sheet(page), 'Retry')).toBeEnabled();
    await expect(page.getByTestId('form-status')).toHaveText('Rejected');
    await expect(page.getByText(formChanged)).toHaveCount(0);
    await button(sheet(page), 'Retry').click();

    await expect(shown(page, 'You rejected the form')).toBeVisible();
    await expect(page.getByText(formChanged)).toHaveCount(0);
    expect((await readForm(deniz, form)).timeline.map(({ action }) => action)).toEqual(['submit', 'reject']);
  });
}

test('an open form says who changed it, live and after a reconnect', async ({ pending, signIn }) => {
  const { deniz, murat, selin, form } = pending;
  const page = await signIn(deniz, { path: `/form/${form.id}` });
  await expect(button(page, 'Withdraw')).toBeVisible();

  const halfway = await decideOn(murat, form, 'approve');
  await expect(page.getByRole('status')).toHaveText(/This form changed; reloaded.*Murat Demir approved/);
  await expect(button(page, 'Withdraw')).toHaveCount(0);
  await button(page, 'Dismiss').click();
  await expect(page.getByText(formChanged)).toHaveCount(0);

  await setOffline(page, true);
  await decideOn(selin, halfway, 'approve');
  await setOffline(page, false);
  await expect(page.getByRole('status')).toHaveText(/This form changed; reloaded\s*Selin Kaya approved/);
  await expect(formStatus(page)).toHaveText('Approved');
});

test('a double tap makes one decision, even if the next step is the same person’s', async ({ newCompany, signIn }) => {
  const company = await newCompany({
    people: { deniz: smallTeam.deniz, murat: { ...smallTeam.murat, roles: ['hr'] } },
  });
  const { deniz, murat } = company.people;
  const form = await createLeave(company, deniz);
  const page = await signIn(murat, { path: `/form/${form.id}` });
  let sent = 0;
  page.on('request', (request) => (sent += Number(request.url().endsWith('/decisions'))));

  await button(page, 'Approve').click();
  await button(sheet(page), 'Approve').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(shown(page, 'You approved the form')).toBeVisible();
  await expect(timeline(page)).toHaveText(/Murat Demir approved.*Waiting for you/);
  await expect(page.getByText(formChanged)).toHaveCount(0);
  expect(sent).toBe(1);
  expect(await readForm(deniz, form)).toMatchObject({ status: 'pending', currentStepOrder: 2 });
});

test('a comment survives a server error, going offline and leaving the form', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  await createLeave(company, company.people.deniz);
  const page = await signIn(company.people.murat);
  const comment = 'The audit is that week.';
  await inboxRows(page).getByText('Deniz Aksoy').click();

  await page.route('**/decisions', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await decideInApp(page, 'Return', comment);
  await expect(sheet(page).getByRole('alert')).toContainText('The server is not available');
  await setOffline(page, true);
  await expect(sheet(page)).toContainText('You are offline. Decisions need a connection.');
  await expect(button(sheet(page), 'Retry')).toBeDisabled();
  await setOffline(page, false);
  await expect(sheet(page).getByRole('textbox')).toHaveValue(comment);

  await button(sheet(page), 'Cancel').click();
  await button(page, 'Back').click();
  await inboxRows(page).getByText('Deniz Aksoy').click();
  await decideInApp(page, 'Return');
  await expect(timeline(page)).toContainText(comment);
});

for (const live of [true, false]) {
  test(`a form that is taken away says so, ${live ? 'with' : 'without'} the live stream`, async ({
    newCompany,
    signIn,
  }) => {
    const company = await newCompany({ people: widerTeam });
    const { deniz, murat, emre, admin } = company.people;
    const { id, version } = await createLeave(company, deniz);
    const page = await signIn(murat, { live, path: `/form/${id}` });
    await expect(timeline(page)).toBeVisible();
    await button(page, 'Reject').click();
    await sheet(page).getByRole('textbox').fill('Not then.');

    await admin.call(formEndpoints.reassign, { params: { id }, body: { userId: emre.id, comment: 'Cover', version } });
    if (!live) await button(sheet(page), 'Reject').click();
    await expect(sheet(page)).toContainText(/This form changed; reloaded.*handed to someone else/);
    await expect(sheet(page).getByRole('textbox')).toHaveValue('Not then.');

    await button(sheet(page), 'Go back').click();
    await expect(shown(page, 'This form is no longer available')).toBeVisible();
    await expect(shown(page, 'Deniz Aksoy')).toHaveCount(0);
    await button(page, 'Back to Inbox').click();
    await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
  });
}
