import {
  type CalendarDate,
  calendarDateSchema,
  type DateRange,
  type Holiday,
  type HolidayInput,
  idSchema,
  invalidField,
  missingTurkishHolidays,
  type Page,
  type PageQuery,
  fieldRefusal,
  Refusal,
  requireVersion,
  turkishHolidayYears,
  type WorkSettings,
} from '@hr-approval/core';
import { v7 as newId } from 'uuid';
import { z } from 'zod';

import { recordAudit } from '../audit/record-audit';
import { decodeCursor, toPage } from '../db/paging';
import type { OrgScope, Scope } from '../db/scope';
import { recountLeave } from '../forms/upkeep-service';
import {
  deleteHoliday,
  insertHolidays,
  selectHoliday,
  selectHolidays,
  selectSettings,
  updateHoliday,
  updateSettings,
} from './queries';

function datesOfYear(year: number | undefined): DateRange {
  return { startDate: `${year ?? 1970}-01-01`, endDate: `${year ?? 2199}-12-31` };
}

function day(date: CalendarDate): DateRange {
  return { startDate: date, endDate: date };
}

function factsOf({ date, name, halfDay }: HolidayInput): HolidayInput {
  return { date, name, halfDay };
}

async function settleCalendar(scope: Scope, changed?: DateRange): Promise<void> {
  await recountLeave(scope, changed);
  scope.announce({ everyone: true });
}

export async function listHolidays(
  scope: OrgScope,
  { year, cursor, limit }: PageQuery & { year?: number },
): Promise<Page<Holiday>> {
  const after = decodeCursor(cursor, z.tuple([calendarDateSchema, idSchema]));
  const rows = await selectHolidays(scope, datesOfYear(year), { after, limit: limit + 1 });
  return toPage(rows, limit, ({ date, id }) => [date, id]);
}

async function requireHoliday(scope: OrgScope, id: string): Promise<Holiday> {
  const holiday = await selectHoliday(scope, id);
  if (!holiday) throw new Refusal('not_found', 'There is no such holiday.');
  return holiday;
}

async function refuseTwin(scope: OrgScope, { id, date, name }: Holiday): Promise<void> {
  if (!(await selectHolidays(scope, day(date))).some((other) => other.id !== id && other.name === name)) return;
  throw fieldRefusal('name_taken', 'name', `${name} is on ${date} already.`);
}

export async function addHoliday(scope: Scope, input: HolidayInput): Promise<Holiday> {
  const holiday = { id: newId(), orgId: scope.org.id, ...input };
  await refuseTwin(scope, holiday);
  await insertHolidays(scope, [holiday]);
  await recordAudit(scope, { action: 'holiday.added', targetId: holiday.id, targetName: holiday.name, after: input });
  await settleCalendar(scope, day(holiday.date));
  return holiday;
}

export async function editHoliday(scope: Scope, id: string, changes: Partial<HolidayInput>): Promise<Holiday> {
  const before = await requireHoliday(scope, id);
  const holiday = { ...before, ...changes };
  await refuseTwin(scope, holiday);
  await updateHoliday(scope, holiday);
  await recordAudit(scope, {
    action: 'holiday.changed',
    targetId: id,
    targetName: holiday.name,
    before: factsOf(before),
    after: factsOf(holiday),
  });
  for (const date of new Set([before.date, holiday.date])) await settleCalendar(scope, day(date));
  return holiday;
}

export async function removeHoliday(scope: Scope, id: string): Promise<void> {
  const holiday = await requireHoliday(scope, id);
  await deleteHoliday(scope, id);
  await recordAudit(scope, {
    action: 'holiday.removed',
    targetId: id,
    targetName: holiday.name,
    before: factsOf(holiday),
  });
  await settleCalendar(scope, day(holiday.date));
}

export async function addTurkishHolidays(scope: Scope, year: number): Promise<Holiday[]> {
  if (!turkishHolidayYears.includes(year)) {
    throw invalidField('year', `Turkey's public holidays are known for ${turkishHolidayYears.join(', ')}.`);
  }
  const missing = missingTurkishHolidays(year, await selectHolidays(scope, datesOfYear(year)));
  if (missing.length === 0) return [];
  const added = missing.map((holiday) => ({ id: newId(), orgId: scope.org.id, ...holiday }));
  await insertHolidays(scope, added);
  await recordAudit(scope, { action: 'holidays.imported', after: { year, holidays: added.length } });
  await settleCalendar(scope, datesOfYear(year));
  return added;
}

export function readSettings(scope: OrgScope): Promise<WorkSettings> {
  return selectSettings(scope);
}

export async function saveSettings(scope: Scope, input: WorkSettings): Promise<WorkSettings> {
  const { version, ...before } = await selectSettings(scope);
  requireVersion(version, input.version);
  const after = { countedWeekdays: [...new Set(input.countedWeekdays)].sort(), reminderDays: input.reminderDays };
  const settings = { ...after, version: version + 1 };
  await updateSettings(scope, settings);
  await recordAudit(scope, { action: 'settings.changed', before, after });
  // The scope still holds the week that the transaction began with.
  if (before.countedWeekdays.join() !== after.countedWeekdays.join())
    await settleCalendar({ ...scope, org: { ...scope.org, ...after } });
  return settings;
}
