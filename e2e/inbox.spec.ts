import { approveBy, decideOn, raiseCase, readForm } from '../server/test/support';
import {
  button,
  completeSignIn,
  createLeave,
  daysFromNow,
  expect,
  expectAccessible,
  fillInbox,
  formChanged,
  hrOnly,
  inboxRows,
  scrollInboxTo,
  setOffline,
  sheet,
  shown,
  smallTeam,
  springDay,
  springText,
  test,
  widerTeam,
} from './support';

test('a row has enough to decide on, and is approved in two taps', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, murat, selin } = company.people;
  await approveBy(await createLeave(company, emre), murat, selin);
  const form = await createLeave(company, deniz, { endDate: springDay(2), reason: 'A wedding in İzmir' });
  const page = await signIn(murat);

  for (const fact of [
    'Deniz Aksoy',
    'Annual leave',
    `${springText(0, 2)} · 3 days`,
    '7 days left after',
    '1 of the team away',
    'Sent today',
    'Step 1 of 2',
  ]) {
    await expect(inboxRows(page)).toContainText(fact);
  }
  await expectAccessible(page);

  await button(page, 'Approve the form from Deniz Aksoy').click();
  await expect(sheet(page)).toContainText('A wedding in İzmir');
  await expect(sheet(page)).toContainText('1 of the team away');
  await expectAccessible(page);
  await button(sheet(page), 'Approve').click();

  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
  expect(await readForm(deniz, form)).toMatchObject({ status: 'pending', currentStepOrder: 2 });
});

test('a row says at once that a colleague has asked for the same days', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, murat } = company.people;
  await createLeave(company, deniz, { endDate: springDay(2) });
  const page = await signIn(murat);
  const waiting = inboxRows(page).filter({ hasText: 'Deniz Aksoy' });
  await expect(waiting).toContainText('Nobody else away');

  await createLeave(company, emre);
  await expect(waiting).toContainText('1 more asking for these days');
  await expect(waiting).not.toContainText('Nobody else away');
});

test('what has started or has waited long comes first, and says why', async ({ newCompany, server, signIn }) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, isik, murat } = company.people;
  server.setClock(`${daysFromNow(-9)}T09:00:00Z`);
  await createLeave(company, emre);
  server.setClock(null);
  await createLeave(company, deniz);
  await createLeave(company, isik, { leaveType: 'sick', startDate: daysFromNow(-12), endDate: daysFromNow(-9) });

  const page = await signIn(murat);
  await expect(inboxRows(page)).toHaveText([
    /Işık Yılmaz.*Already started.*Backdated/,
    /Emre Çelik.*Overdue.*9 days pending/,
    /Deniz Aksoy.*Sent today/,
  ]);
});

test('filters, search, paging, the badge and "Decided by me"', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: widerTeam, chains: hrOnly });
  const { deniz, emre, isik, murat, selin } = company.people;
  await decideOn(selin, await createLeave(company, isik), 'reject', 'Not this week.');
  await raiseCase(company, murat, emre);
  await fillInbox(company, [deniz, emre], 60);
  await createLeave(company, isik);
  const page = await signIn(selin);

  await expect(page.getByRole('tab', { name: 'Inbox, 62' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['All 62', 'Leave 61', 'Disciplinary 1']);
  await page.getByRole('radio', { name: 'Disciplinary' }).click();
  await expect(inboxRows(page)).toHaveText([/Murat Demir.*About Emre Çelik · Conduct/]);

  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('searchbox').fill('isik');
  await expect(inboxRows(page)).toHaveText([/Işık Yılmaz/]);
  await page.getByRole('searchbox').fill('nobody');
  await expect(shown(page, 'No matches')).toBeVisible();
  await button(page, 'Clear the search').click();
  await expect(inboxRows(page).first()).toContainText('Murat Demir');
  await scrollInboxTo(page, 'Işık Yılmaz');

  await page.getByRole('tab', { name: 'Decided by me' }).click();
  await expect(inboxRows(page)).toHaveText([/Işık Yılmaz.*Rejected.*You rejected/]);
  await expectAccessible(page);
});

test('an error does not look like an empty inbox', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const page = await signIn(company.people.murat, { live: false });
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();

  await createLeave(company, company.people.deniz);
  await page.route('**/forms?inbox=1', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(shown(page, 'This could not be loaded')).toBeVisible();
  await expect(shown(page, 'Nothing waiting for you')).toHaveCount(0);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(inboxRows(page)).toHaveText([/Deniz Aksoy/]);
});

test('the inbox follows the server live, and catches up after a reconnect', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, murat } = company.people;
  const page = await signIn(murat);
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();

  const form = await createLeave(company, deniz);
  await expect(inboxRows(page)).toHaveText([/Deniz Aksoy/]);
  await expect(page.getByRole('tab', { name: 'Inbox, 1' })).toBeVisible();

  await setOffline(page, true);
  await decideOn(deniz, form, 'withdraw');
  await createLeave(company, emre);
  await expect(button(page, 'Approve the form from Deniz Aksoy')).toBeDisabled();
  await setOffline(page, false);
  await expect(inboxRows(page)).toHaveText([/Emre Çelik/]);
});

for (const live of [true, false]) {
  test(`one conflict does not stop a bulk approval, ${live ? 'with' : 'without'} the live stream`, async ({
    newCompany,
    signIn,
  }) => {
    const company = await newCompany({ people: widerTeam, chains: hrOnly });
    const { deniz, emre, isik, murat, selin, hakan } = company.people;
    const forms = [
      await createLeave(company, deniz),
      await createLeave(company, emre),
      await createLeave(company, isik),
    ];
    forms.push(await raiseCase(company, murat, emre));
    const page = await signIn(selin, { live });

    await button(page, 'Select').click();
    await button(page, 'Select all').click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
    await expect(page.getByRole('checkbox', { name: /Disciplinary/ })).toBeDisabled();
    await expectAccessible(page);
    await button(page, 'Approve 3').click();
    await expect(sheet(page)).toContainText(`3 of the people would be away on ${springText(0)}.`);

    // It is waiting again, but not as it was when it was selected.
    await decideOn(emre, await decideOn(hakan, forms[1]!, 'return', 'Check the dates.'), 'resubmit');
    if (live) await expect(sheet(page)).toContainText(formChanged);
    await button(sheet(page), 'Approve 3').click();

    await expect(sheet(page)).toContainText('2 of 3 approved');
    await expect(sheet(page)).toContainText(
      /Emre Çelik.*This form changed; reloaded.*Hakan Öz returned it.*Emre Çelik resubmitted/,
    );
    await expectAccessible(page);
    const statuses = await Promise.all(forms.map(async (form) => (await readForm(selin, form)).status));
    expect(statuses).toEqual(['approved', 'pending', 'approved', 'pending']);

    await button(sheet(page), 'Open the form from Emre Çelik').click();
    await expect(button(page, 'Approve')).toBeEnabled();
  });
}

test('the inbox draws and pages in a browser that is never idle', async ({ newCompany, openApp }) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, isik, murat } = company.people;
  await fillInbox(company, [emre, isik], 110);
  await createLeave(company, deniz);
  const page = await openApp();
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.reload();
  await completeSignIn(page, company.code, murat);
  await scrollInboxTo(page, 'Deniz Aksoy');
});

test('2,000 waiting forms scroll to the end with few rows mounted', async ({ newCompany, signIn }) => {
  test.setTimeout(480_000);
  const staff = Object.fromEntries(Array.from({ length: 40 }, (_, index) => [`worker${index}`, { manager: 'murat' }]));
  const company = await newCompany<string>({ people: { ...smallTeam, ...staff } });
  const { people } = company;
  await fillInbox(
    company,
    Object.keys(staff).map((key) => people[key]!),
    1999,
  );
  await createLeave(company, people.deniz!);
  const page = await signIn(people.murat!);
  await expect(page.getByRole('radio', { name: 'All 2,000' })).toBeVisible();

  let mostMounted = 0;
  await scrollInboxTo(page, 'Deniz Aksoy', async () => {
    mostMounted = Math.max(mostMounted, await page.getByTestId('inbox-row').count());
  });
  expect(mostMounted).toBeLessThan(100);
});
