import { expect, type Page } from '@playwright/test';

import type { Company, CompanySpec, Person } from '../../server/test/support';
import { button, sheet } from './app';
import { createLeave, nextYear, smallTeam, springDay } from './leave';

export const formChanged = 'This form changed; reloaded';

/** `smallTeam` with two more of Murat's reports and a second HR officer. */
export const widerTeam = {
  ...smallTeam,
  isik: { name: 'Işık Yılmaz', manager: 'murat', entitled: 10 },
  emre: { name: 'Emre Çelik', manager: 'murat', entitled: 10 },
  hakan: { name: 'Hakan Öz', roles: ['hr' as const] },
};

export const hrOnly: CompanySpec<string>['chains'] = { leave: [{ resolver: 'role', roleName: 'hr' }] };

/** As the app writes a date of `springDay`: "12 Mar 2031", or "10 – 12 Mar 2031". */
export function springText(...offsets: number[]) {
  return `${offsets.map((offset) => Number(springDay(offset).slice(8))).join(' – ')} Mar ${nextYear}`;
}

/** One working day of unpaid leave each, going round `people`. */
export async function fillInbox(company: Company, people: Person[], count: number) {
  for (let index = 0; index < count; index++) {
    const turn = Math.floor(index / people.length);
    const day = springDay(Math.floor(turn / 5) * 7 + (turn % 5));
    await createLeave(company, people[index % people.length]!, { leaveType: 'unpaid', startDate: day, endDate: day });
  }
}

export function inboxRows(page: Page, text?: string) {
  return page.getByTestId('inbox-row').filter({ visible: true, hasText: text });
}

export function formStatus(page: Page) {
  return page.getByTestId('form-status').filter({ visible: true });
}

export function timeline(page: Page) {
  return page.getByTestId('timeline').filter({ visible: true });
}

/** From the form's action bar, through its sheet. */
export async function decideInApp(page: Page, action: string, comment?: string) {
  await button(page, action).click();
  if (comment && action === 'Approve') await button(sheet(page), 'Add a comment').click();
  if (comment) await sheet(page).getByRole('textbox').fill(comment);
  await button(sheet(page), action).click();
}

/** Scrolls the inbox by a few screens at a time until `text` is mounted, and calls `eachTurn` on the way. */
export async function scrollInboxTo(page: Page, text: string, eachTurn = async () => {}) {
  await page.mouse.move(30, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await eachTurn();
    expect(await inboxRows(page, text).count()).toBe(1);
  }).toPass({ intervals: [50], timeout: 240_000 });
}
