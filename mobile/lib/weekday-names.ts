import { shiftDate } from '@hr-approval/core';

import type { Formats } from './format';

const aSunday = '2023-12-31';

/** 1 is Monday and 7 is Sunday. */
export function weekdayName(format: Formats, weekday: number): string {
  return format.date(shiftDate(aSunday, weekday), 'EEEE');
}
