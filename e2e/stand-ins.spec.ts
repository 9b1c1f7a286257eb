import { delegationEndpoints } from '@hr-approval/core';

import { approveBy, inboxOf, raiseCase } from '../server/test/support';
import {
  button,
  createLeave,
  daysFromNow,
  decideInApp,
  expect,
  expectAccessible,
  inboxRows,
  openTab,
  sheet,
  shown,
  smallTeam,
  springDay,
  springText,
  test,
  timeline,
  widerTeam,
} from './support';

test('a stand-in is named in Profile, decides on behalf of the approver, and is let go', async ({
  newCompany,
  signIn,
}) => {
  const company = await newCompany({ people: widerTeam });
  const { deniz, emre, isik, murat } = company.people;
  await createLeave(company, deniz);
  await createLeave(company, isik);
  const page = await signIn(murat);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Stand-ins/ }).click();
  await button(page, 'Name a stand-in').click();
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText(['Choose who will stand in.', 'Choose a date.']);
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Stand-in:/ }).click();
  await button(page, 'Emre Çelik').click();
  await page.getByLabel('Last day').fill(daysFromNow(5));
  await button(sheet(page), 'Save').click();
  await expect(shown(page, 'Active now')).toBeVisible();
  await expectAccessible(page);

  const standIn = await signIn(emre);
  await expect(inboxRows(standIn, 'On behalf of Murat Demir')).toHaveCount(2);
  await inboxRows(standIn).getByText('Deniz Aksoy').click();
  await expect(shown(standIn, 'You are deciding as the stand-in for Murat Demir.')).toBeVisible();
  await decideInApp(standIn, 'Approve');
  await expect(timeline(standIn)).toHaveText(/Emre Çelik approved.*On behalf of Murat Demir/);

  await button(page, 'End the cover by Emre Çelik').click();
  await button(sheet(page), 'End cover').click();
  await expect(shown(page, 'No stand-in is named')).toBeVisible();
  expect(await inboxOf(emre)).toEqual([]);
});

test('an approver whose own leave is approved is offered a stand-in for those dates', async ({
  newCompany,
  signIn,
}) => {
  const company = await newCompany({ people: widerTeam });
  const { murat, selin } = company.people;
  const page = await signIn(murat);
  await approveBy(await createLeave(company, murat, { endDate: springDay(4) }), selin);

  await expect(shown(page, `Away ${springText(0, 4)}`)).toBeVisible();
  await button(page, 'Choose a stand-in').click();
  await expect(page.getByLabel('First day')).toHaveValue(springDay(0));
  await expect(page.getByLabel('Last day')).toHaveValue(springDay(4));
  await page.getByRole('button', { name: /^Stand-in:/ }).click();
  await button(page, 'Emre Çelik').click();
  await button(sheet(page), 'Save').click();

  await expect(button(page, 'End the cover by Emre Çelik')).toBeVisible();
  await expect(page.getByText(`Away ${springText(0, 4)}`)).toHaveCount(0);
});

test('an administrator sees why a form is uncovered, and names a stand-in for someone', async ({
  newCompany,
  signIn,
}) => {
  const company = await newCompany({ people: { ...smallTeam, emre: widerTeam.emre } });
  const { deniz, emre, murat, selin, admin } = company.people;
  const body = { delegateId: emre.id, startDate: daysFromNow(-1), endDate: daysFromNow(5) };
  await selin.call(delegationEndpoints.create, { body });
  const form = await raiseCase(company, murat, deniz);
  const page = await signIn(admin, { path: `/form/${form.id}` });

  await expect(page.getByRole('status')).toContainText('The stand-in may not decide on this form.');
  await button(page, 'Stand-ins of Selin Kaya').click();
  await button(page, 'Name a stand-in').click();
  await page.getByRole('button', { name: /^Stand-in:/ }).click();
  await button(page, 'Murat Demir').click();
  await page.getByLabel('Last day').fill(springDay(4));
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('A stand-in is already named for some of these dates.');
  await page.getByLabel('First day').fill(springDay(0));
  await button(sheet(page), 'Save').click();

  await expect(button(page, 'End the cover by Murat Demir')).toBeVisible();
  const { items } = await selin.call(delegationEndpoints.mine);
  expect(items.map(({ delegate }) => delegate.displayName)).toEqual(['Emre Çelik', 'Murat Demir']);
});
