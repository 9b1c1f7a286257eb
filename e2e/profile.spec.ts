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
