import { expect, expectAccessible, openTab, shown, test } from '../support';

test('check 1: new organisation, no forms', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: { deniz: {} } });
  const page = await signIn(people.deniz);

  await openTab(page, 'My forms');
  await expect(page.getByRole('button', { name: 'Create your first leave request' })).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Inbox');
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
});
