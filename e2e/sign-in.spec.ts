import type { Page } from '@playwright/test';

import { endSignIns } from '../server/src/auth/access-service';
import {
  button,
  completeSignIn,
  createLeave,
  expect,
  expectAccessible,
  formsOf,
  openHostedPage,
  openTab,
  setOffline,
  shown,
  smallTeam,
  springDay,
  startLeave,
  storedText,
  submitHostedPage,
  test,
} from './support';

async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('an unknown code and a wrong password are explained', async ({ newCompany, openApp }) => {
  const company = await newCompany({ people: smallTeam });
  const page = await openApp();

  await button(page, 'Sign in').click();
  await expect(shown(page, 'Enter your organisation code.')).toBeVisible();
  await page.getByLabel('Organisation code').fill('NOPE');
  await button(page, 'Sign in').click();
  await expect(page.getByTestId('toast')).toContainText('No organisation has this code.');
  await expect(button(page, 'Try the sample company')).toBeHidden();
  await expectAccessible(page);

  const hosted = await openHostedPage(page, ` ${company.code.toLowerCase()} `);
  await hosted.locator('[name=login]').fill('deniz');
  await hosted.locator('[name=password]').fill('not the password');
  await hosted.locator('[type=submit]').click();
  await expect(hosted.getByRole('alert')).toBeVisible();
  await expectAccessible(hosted);

  await hosted.close();
  await expect(button(page, 'Sign in')).toBeEnabled();
});

test('a refused code exchange shows a toast, and the next try leads to Inbox', async ({ newCompany, openApp }) => {
  const { code, people } = await newCompany({ people: smallTeam });
  const page = await openApp();
  await page.route('**/auth/token', (route) => route.fulfill({ status: 400, json: { error: 'invalid_grant' } }), {
    times: 1,
  });

  await submitHostedPage(page, code, people.deniz);
  await expect(page.getByTestId('toast')).toContainText('Sign-in was refused.');
  await completeSignIn(page, code, people.deniz);
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
});

test('a link survives sign-in and a cold start', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { id } = await createLeave(company, company.people.deniz, { reason: 'Moving house' });

  const page = await signIn(company.people.murat, { path: `/form/${id}` });
  await expect(shown(page, 'Moving house')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Moving house')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a second person on the same phone sees nothing of the first', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz, selin } = company.people;
  await createLeave(company, deniz, { leaveType: 'sick', reason: 'Knee surgery' });
  const page = await signIn(deniz);
  await expect.poll(() => storedText(page)).toContain('Knee surgery');

  await setOffline(page, true);
  await startLeave(page, springDay(7));
  await page.getByLabel('Reason').fill('Private draft');
  await button(page, 'Save draft').click();
  await signOut(page);
  await setOffline(page, false);
  expect(await storedText(page)).not.toMatch(/Knee surgery|Deniz/);
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
  await expect(page.getByLabel('Organisation code')).toHaveValue(company.code);

  await completeSignIn(page, company.code, selin);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await openTab(page, 'My forms');
  await expect(button(page, 'Create your first leave request')).toBeVisible();
  expect(await formsOf(selin)).toEqual([]);

  await signOut(page);
  await completeSignIn(page, company.code, deniz);
  await expect.poll(async () => (await formsOf(deniz))[0]).toMatchObject({ data: { reason: 'Private draft' } });
});

test('a sign-in that ends in the middle of typing keeps the text', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const { deniz } = company.people;
  const page = await signIn(deniz, { live: false });
  await startLeave(page, springDay(0));
  await page.getByLabel('Reason').fill('Half written');

  await company.transact((scope) => endSignIns(scope, [deniz.id]));
  await page
    .getByLabel('End date')
    .fill(springDay(1), { timeout: 2000 })
    .catch(() => {});
  await expect(shown(page, 'Your session has ended.')).toBeVisible();

  await completeSignIn(page, company.code, deniz);
  await openTab(page, 'My forms');
  await expect(page.getByTestId('my-form')).toHaveText([/Started/]);
  await page.getByTestId('my-form').click();
  await expect(page.getByLabel('Reason')).toHaveValue('Half written');
});
