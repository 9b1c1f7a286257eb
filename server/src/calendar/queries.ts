import type { CalendarDate, DateRange, Holiday, WorkSettings } from '@hr-approval/core';

import type { OrgScope } from '../db/scope';

const holidayColumns = ['id', 'org_id as orgId', 'date', 'name', 'half_day as halfDay'] as const;

export function selectHolidays(
  { db }: OrgScope,
  { startDate, endDate }: DateRange,
  page?: { after?: [CalendarDate, id: string]; limit: number },
): Promise<Holiday[]> {
  let query = db
    .selectFrom('holidays')
    .select(holidayColumns)
    .where((eb) => eb.between('date', startDate, endDate))
    .orderBy('date')
    .orderBy('id');
  const after = page?.after;
  if (after) query = query.where((eb) => eb(eb.refTuple('date', 'id'), '>', eb.tuple(...after)));
  return (page ? query.limit(page.limit) : query).execute();
}

export function selectHoliday({ db }: OrgScope, id: string): Promise<Holiday | undefined> {
  return db.selectFrom('holidays').select(holidayColumns).where('id', '=', id).executeTakeFirst();
}

export async function insertHolidays({ db }: OrgScope, holidays: Holiday[]): Promise<void> {
  const rows = holidays.map(({ orgId, halfDay, ...holiday }) => ({ ...holiday, org_id: orgId, half_day: halfDay }));
  await db.insertInto('holidays').values(rows).execute();
}

export async function updateHoliday({ db }: OrgScope, { id, date, name, halfDay }: Holiday): Promise<void> {
  await db.updateTable('holidays').set({ date, name, half_day: halfDay }).where('id', '=', id).execute();
}

export async function deleteHoliday({ db }: OrgScope, id: string): Promise<void> {
  await db.deleteFrom('holidays').where('id', '=', id).execute();
}

// The list of organisations has no row-level security, so these two name the tenant themselves.
export function selectSettings({ db, org }: OrgScope): Promise<WorkSettings> {
  return db
    .selectFrom('organisations')
    .select(['counted_weekdays as countedWeekdays', 'reminder_days as reminderDays', 'version'])
    .where('id', '=', org.id)
    .executeTakeFirstOrThrow();
}

export async function updateSettings(
  { db, org }: OrgScope,
  { countedWeekdays, reminderDays, version }: WorkSettings,
): Promise<void> {
  await db
    .updateTable('organisations')
    .set({ counted_weekdays: countedWeekdays, reminder_days: reminderDays, version })
    .where('id', '=', org.id)
    .execute();
}
