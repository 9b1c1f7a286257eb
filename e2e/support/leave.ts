import { formEndpoints, shiftDate, yearOf, type LeaveDraft } from '@hr-approval/core';
import type { Page } from '@playwright/test';

import type { Company, Person } from '../../server/test/support';
import { openTab } from './app';
import { today } from './clock';

export const nextYear = yearOf(today) + 1;

/** Days after a Monday in March of next year, so that leave is never backdated and stays within one year. */
export function springDay(offset: number) {
  const first = `${nextYear}-03-08`;
  return shiftDate(first, ((8 - new Date(first).getUTCDay()) % 7) + offset);
}

/** An employee with ten days a year, her manager, and an HR officer. */
export const smallTeam = {
  deniz: { name: 'Deniz Aksoy', manager: 'murat', entitled: 10, unit: 'Operations' },
  murat: { name: 'Murat Demir', entitled: 20 },
  selin: { name: 'Selin Kaya', roles: ['hr' as const] },
};

export function createLeave(company: Company, person: Person, data: Partial<LeaveDraft> = {}, submit = true) {
  return person.call(formEndpoints.create, {
    body: {
      formTypeId: company.formTypeIds.leave,
      data: { startDate: springDay(0), endDate: springDay(1), ...data },
      submit,
    },
  });
}

/** Each with its text, which list rows leave out. */
export async function formsOf(person: Person) {
  const { items } = await person.call(formEndpoints.list, { query: { mine: '1' } });
  return Promise.all(items.map(({ id }) => person.call(formEndpoints.get, { params: { id } })));
}

export async function startLeave(page: Page, startDate: string, endDate = startDate) {
  await openTab(page, 'My forms');
  await page.getByRole('button', { name: 'New form' }).click();
  await page.getByLabel('Start date').fill(startDate);
  await page.getByLabel('End date').fill(endDate);
}

/** Lets the next matching write reach the server, and loses its reply. */
export async function loseNextReply(page: Page, url: string) {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
