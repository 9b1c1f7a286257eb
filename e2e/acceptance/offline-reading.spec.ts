import {
  button,
  createLeave,
  expect,
  expectAccessible,
  setOffline,
  shown,
  smallTeam,
  storedText,
  test,
} from '../support';

test('check 10: offline', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  await createLeave(company, company.people.deniz, { reason: 'Moving house' });
  const page = await signIn(company.people.murat);
  // The form has never been opened: it is fetched ahead.
  await expect.poll(() => storedText(page)).toContain('Moving house');

  await setOffline(page, true);
  await shown(page, 'Deniz Aksoy').click();
  await expect(shown(page, 'Moving house')).toBeVisible();
  await expect(button(page, 'Approve')).toBeDisabled();
  await expect(page.getByRole('status').filter({ hasText: /offline/i })).toBeVisible();
  await expectAccessible(page);

  await setOffline(page, false);
  await expect(button(page, 'Approve')).toBeEnabled();
});
