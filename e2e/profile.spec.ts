import { profileEndpoints } from '@hr-approval/core';

import { expect, expectAccessible, shown, smallTeam, test } from './support';

test('Profile shows the person, and saves the language to the account', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.deniz, { path: '/profile' });

  for (const text of ['Deniz Aksoy', 'Operations', 'Murat Demir']) await expect(shown(page, text)).toBeVisible();
  await expect(page.getByTestId('leave-balance')).toContainText('0 of 10 days used');
  await expect(page.getByRole('tab')).toHaveCount(4);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByTestId('leave-balance')).toContainText('Hak edilen 10 gün');
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
  expect(await people.deniz.call(profileEndpoints.me)).toMatchObject({ locale: 'tr' });
});

test("an administrator's five tabs fit a small phone in Turkish", async ({ newCompany, signIn }) => {
  const { people } = await newCompany();
  const page = await signIn(people.admin, { language: 'tr', viewport: { width: 320, height: 568 }, path: '/profile' });

  for (const label of ['Onaylar', 'Formlarım', 'Bildirimler', 'Profil', 'Yönetim']) {
    const text = page.getByRole('tab', { name: label }).getByText(label);
    await expect(text).toBeInViewport({ ratio: 1 });
    expect(await text.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  }
});

test("the balance is of the organisation's year, wherever the phone is", async ({ newCompany, server, signIn }) => {
  // Just past midnight in Istanbul, and still the afternoon before in Toronto.
  server.setClock('2031-12-31T21:05:00Z');
  const { people } = await newCompany({ people: { deniz: { entitled: { 2031: 3, 2032: 14 } } } });
  const page = await signIn(people.deniz, { path: '/profile', timeZone: 'America/Toronto' });
  await expect(page.getByTestId('leave-balance')).toContainText(/2032.*14 days/);
});
