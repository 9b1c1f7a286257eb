import {
  balanceEffects,
  calendarDateSchema,
  type FormListQuery,
  type FormRow,
  headerOf,
  idSchema,
  instantSchema,
  invalidField,
  type Page,
  Refusal,
  wouldOverdraw,
} from '@hr-approval/core';
import { z } from 'zod';

import { decodeCursor, toPage } from '../db/paging';
import type { Scope } from '../db/scope';
import { contentOf } from './columns';
import { decidedRows, type InboxRow, inboxRows, newestRows, type OutlineRow } from './list-queries';

const inboxCursor = z.tuple([calendarDateSchema, idSchema]);
const decidedCursor = z.tuple([instantSchema.refine((at) => at >= '1970'), idSchema]);

function rowOf({ caller, today }: Scope, row: OutlineRow, overdraws = false): FormRow {
  const header = headerOf({ ...row, content: contentOf(row) }, caller, today, overdraws);
  return { ...header, balanceAfter: null, teamAway: null, myDecision: null };
}

function inboxRowOf(scope: Scope, row: InboxRow): FormRow {
  if (row.kind !== 'leave') return rowOf(scope, row);
  const effects =
    row.data.leaveType === 'annual'
      ? balanceEffects(row.charges, { balances: row.balances ?? [], otherLeave: [] })
      : [];
  const left = effects.flatMap(({ after }) => after ?? []);
  return {
    ...rowOf(scope, row, wouldOverdraw(effects)),
    balanceAfter: left.length > 0 ? Math.min(...left) : null,
    teamAway: row.teamAway,
  };
}

export async function listForms(scope: Scope, query: FormListQuery): Promise<Page<FormRow>> {
  const { inbox, mine, decided, all, cursor, limit } = query;
  if ([inbox, mine, decided, all].filter(Boolean).length !== 1) {
    throw invalidField('inbox', 'Give exactly one of inbox=1, mine=1, decided=1 and all=1.');
  }
  if (inbox) {
    const rows = await inboxRows(scope, query, decodeCursor(cursor, inboxCursor));
    return toPage(
      rows,
      limit,
      ({ dueOn, id }) => [dueOn, id],
      (row) => inboxRowOf(scope, row),
    );
  }
  if (decided) {
    const rows = await decidedRows(scope, query, decodeCursor(cursor, decidedCursor));
    return toPage(
      rows,
      limit,
      ({ at, id }) => [at, id],
      (row) => ({ ...rowOf(scope, row), myDecision: { action: row.action, at: row.at } }),
    );
  }
  if (all && !scope.caller.roles.includes('admin'))
    throw new Refusal('not_allowed', 'Only administrators see all forms.');
  const rows = await newestRows(
    scope,
    mine ? { ...query, requesterId: scope.caller.id } : query,
    decodeCursor(cursor, idSchema),
  );
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    (row) => rowOf(scope, row),
  );
}
