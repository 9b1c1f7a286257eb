import { approveBy } from '../server/test/support';
import { button, createLeave, expect, openTab, sheet, shown, smallTeam, storedText, test } from './support';

test('an unsent comment outlasts a restart, but neither sending nor signing out', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, murat } = company.people;
  const form = await createLeave(company, deniz);
  const page = await signIn(murat, { path: `/form/${form.id}` });
  await button(page, 'Return').click();
  await sheet(page).getByRole('textbox').fill('Stocktaking that week');

  await page.reload();
  await button(page, 'Return').click();
  await expect(sheet(page).getByRole('textbox')).toHaveValue('Stocktaking that week');
  await button(sheet(page), 'Return').click();
  await expect.poll(() => page.evaluate(() => localStorage.comments)).not.toContain('Stocktaking');

  const next = await createLeave(company, deniz);
  await page.goto(`/app/form/${next.id}`);
  await button(page, 'Reject').click();
  await sheet(page).getByRole('textbox').fill('Second thoughts');
  await page.goto('/app/profile');
  expect(await storedText(page)).toContain('Second thoughts');
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect.poll(() => storedText(page)).not.toContain('Second thoughts');
});

test('a dismissed offer of a stand-in stays away from the inbox after a restart', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { murat, selin } = company.people;
  await approveBy(await createLeave(company, murat), selin);
  const page = await signIn(murat);
  await button(page, 'Not now').click();

  await page.reload();
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Stand-ins/ }).click();
  await expect(button(page, 'Choose a stand-in')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Inbox');
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
  await expect(button(page, 'Choose a stand-in')).toHaveCount(0);
});
