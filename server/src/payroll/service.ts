import { shiftDate } from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import type { Scope } from '../db/scope';
import { payrollCsv } from './csv-file';
import { leaveWithin } from './queries';

/** `month` is `YYYY-MM`. */
export async function exportLeave(scope: Scope, month: string): Promise<string> {
  const startDate = `${month}-01`;
  const nextMonth = shiftDate(startDate, 31).slice(0, 7);
  const people = await leaveWithin(scope, { startDate, endDate: shiftDate(`${nextMonth}-01`, -1) });
  await recordAudit(scope, { action: 'payroll.exported', targetName: month, after: { people: people.length } });
  return payrollCsv(people, scope.caller.locale);
}
