import {
  awayHorizonDays,
  type CalendarDate,
  calendarDateSchema,
  idSchema,
  type Page,
  type PageQuery,
  Refusal,
  shiftDate,
  type TeamAbsence,
  type TeamLevel,
  type TeamLevelQuery,
} from '@hr-approval/core';
import { z } from 'zod';

import { decodeCursor, toPage } from '../db/paging';
import type { Scope } from '../db/scope';
import { countUnder, selectAbsences, selectReports } from './chart-queries';
import { managerTrail } from './tree-queries';

const notFound = (): Refusal => new Refusal('not_found', 'There is no such person.');

export async function chartLevel(scope: Scope, query: TeamLevelQuery): Promise<TeamLevel> {
  const managerId = query.managerId ?? null;
  const [trail, page, headCount] = await Promise.all([
    managerId ? managerTrail(scope, managerId) : [],
    selectReports(scope, managerId, query),
    countUnder(scope, managerId),
  ]);
  if (managerId && trail.length === 0) throw notFound();
  return { ...page, trail, headCount };
}

/** The same chart with the caller at its top. Anyone outside their subtree does not exist. */
export async function teamLevel(scope: Scope, query: TeamLevelQuery): Promise<TeamLevel> {
  const level = await chartLevel(scope, { ...query, managerId: query.managerId ?? scope.caller.id });
  const own = level.trail.findIndex(({ id }) => id === scope.caller.id);
  if (own < 0) throw notFound();
  return { ...level, trail: level.trail.slice(own + 1) };
}

const absenceCursor = z.tuple([calendarDateSchema, idSchema]);

export async function teamAbsences(
  scope: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<TeamAbsence> & { today: CalendarDate }> {
  const until = shiftDate(scope.today, awayHorizonDays);
  const rows = await selectAbsences(scope, until, decodeCursor(cursor, absenceCursor), limit);
  return { ...toPage(rows, limit, ({ startDate, userId }) => [startDate, userId]), today: scope.today };
}
