import { expect, type Page } from '@playwright/test';

import type { Person } from '../../server/test/support';

/** From the app's Sign-in screen to the hosted page, which opens in a pop-up. */
export async function openHostedPage(page: Page, code: string) {
  await page.getByRole('textbox', { name: /^(Organisation code|Kurum kodu)$/ }).fill(code);
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^(Sign in|Giriş yap)$/ }).click();
  return popup;
}

type Account = Pick<Person, 'login' | 'password'>;

export async function submitHostedPage(page: Page, code: string, person: Account) {
  const hosted = await openHostedPage(page, code);
  await hosted.locator('[name=login]').fill(person.login);
  await hosted.locator('[name=password]').fill(person.password);
  await hosted.locator('[type=submit]').click({ noWaitAfter: true });
}

/** Signs in on a page that shows the app's Sign-in screen. */
export async function completeSignIn(page: Page, code: string, person: Account) {
  await submitHostedPage(page, code, person);
  await expect(page).not.toHaveURL(/\/sign-in/, { timeout: 30_000 });
}

/** By the start of its label, since a badge adds a count. */
export async function openTab(page: Page, label: string) {
  await page
    .getByRole('tab', { name: new RegExp(`^${label}(, \\d+)?$`) })
    .last()
    .click();
}

/** Screens stay mounted behind the one on top, so this finds only text that can be seen. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function setOffline(page: Page, offline: boolean) {
  // The app fetches its other screens just after it opens.
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/later-screens-')),
  );
  await page.context().setOffline(offline);
  await expect(page.getByTestId('offline-banner')).toBeVisible({ visible: offline });
}

export function button(within: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true });
}

/** A card, row or field that opens something, by the start of its text. */
export function row(within: Pick<Page, 'getByRole'>, start: string) {
  return within.getByRole('button', { name: new RegExp(`^${start}`) });
}

/** The sheet with this title, or the one on top. */
export function sheet(page: Page, name?: string) {
  return page.getByRole('dialog', { name }).last();
}

/** Everything that the app has written to the phone's ordinary storage. */
export function storedText(page: Page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}
