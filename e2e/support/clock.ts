import { shiftDate } from '@hr-approval/core';
import type { BrowserContext } from '@playwright/test';

import { testStart } from '../../server/test/support/server';

export const today = testStart.slice(0, 10);

export const daysFromNow = (days: number) => shiftDate(today, days);

/** Moves a phone's date, which runs on from there. Playwright's own clock would also replace timers and frames. */
export async function setPhoneClock(context: BrowserContext, time: Date) {
  await context.addInitScript((offset) => {
    const realNow = Date.now;
    const now = () => realNow() + offset;
    Date.now = now;
    globalThis.Date = new Proxy(Date, {
      construct: (target, given, newTarget) => Reflect.construct(target, given.length > 0 ? given : [now()], newTarget),
    });
    const formatOf = Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, 'format')!.get!;
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        return (date = now()) => formatOf.call(this)(date);
      },
    });
  }, time.getTime() - Date.now());
}
