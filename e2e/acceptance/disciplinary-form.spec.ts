import { button, decideInApp, expect, expectAccessible, openTab, shown, smallTeam, test } from '../support';

const description = 'Left the forklift running unattended in the loading bay.';
const hrComment = 'Second warning this quarter';

test('check 9: disciplinary form', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const manager = await signIn(people.murat);

  await openTab(manager, 'My forms');
  await button(manager, 'New form').click();
  await manager.getByRole('radio', { name: 'Disciplinary' }).click();
  await button(manager, 'Submit').click();
  await expect(shown(manager, 'Choose whom the form is about.')).toBeVisible();
  await expect(shown(manager, 'Describe what happened in at least 20 characters.')).toBeVisible();
  await expectAccessible(manager);

  await manager.getByRole('button', { name: /^Employee concerned/ }).click();
  const picker = manager.getByRole('dialog');
  await expect(picker.getByText('Deniz Aksoy')).toBeVisible();
  await expect(picker.getByText('Selin Kaya')).toBeHidden();
  await expectAccessible(manager);
  await picker.getByText('Deniz Aksoy').click();
  await manager.getByLabel('Incident date').fill('2025-11-03');
  await manager.getByLabel('Category').selectOption('Safety');
  await manager.getByLabel('Description').fill(description);
  await button(manager, 'Submit').click();
  await expect(manager).toHaveURL(/\/form\/[\da-f-]{36}$/);

  const hr = await signIn(people.selin, { path: new URL(manager.url()).pathname.replace('/app', '') });
  await decideInApp(hr, 'Approve', hrComment);
  await expect(shown(manager, hrComment)).toBeVisible();

  const subject = await signIn(people.deniz);
  await openTab(subject, 'Notifications');
  await subject.getByRole('button', { name: /^Unread/ }).click();
  await expect(shown(subject, description)).toBeVisible();
  await expect(shown(subject, /^Approved$/).first()).toBeVisible();
  await expect(subject.getByText(hrComment)).toHaveCount(0);

  await button(subject, 'Back').click();
  await openTab(subject, 'My forms');
  await button(subject, 'New form').click();
  await expect(subject.getByLabel('Start date')).toBeVisible();
  await expect(subject.getByRole('radio', { name: 'Disciplinary' })).toHaveCount(0);
});
