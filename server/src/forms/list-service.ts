import {
  type FormListQuery,
  type FormRow,
  idSchema,
  instantSchema,
  invalidField,
  type Page,
  Refusal,
  rowOf,
} from '@hr-approval/core';
import { z } from 'zod';

import { decodeCursor, toPage } from '../db/paging';
import type { Scope } from '../db/scope';
import type { Encoded } from '../http/encoded';
import { withContent } from './columns';
import { listInbox } from './inbox-service';
import { type DecidedRow, decidedRows, newestRows, type OutlineRow } from './list-queries';

const decidedCursor = z.tuple([instantSchema.refine((at) => at >= '1970'), idSchema]);

export async function listForms(scope: Scope, query: FormListQuery): Promise<Page<FormRow> | Encoded<Page<FormRow>>> {
  const { inbox, mine, decided, all, cursor, limit } = query;
  if ([inbox, mine, decided, all].filter(Boolean).length !== 1) {
    throw invalidField('inbox', 'Give exactly one of inbox=1, mine=1, decided=1 and all=1.');
  }
  if (inbox) return listInbox(scope, query);

  const plainRow = (row: OutlineRow): FormRow => rowOf(withContent(row), scope.caller, scope.today);
  if (decided) {
    const rows = await decidedRows(scope, query, decodeCursor(cursor, decidedCursor));
    const decidedRow = (row: DecidedRow): FormRow =>
      Object.assign(plainRow(row), { myDecision: { action: row.action, at: row.at } });
    return toPage(rows, limit, ({ at, id }) => [at, id], decidedRow);
  }
  if (all && !scope.caller.roles.includes('admin'))
    throw new Refusal('not_allowed', 'Only administrators see all forms.');
  const rows = await newestRows(
    scope,
    mine ? { ...query, requesterId: scope.caller.id } : query,
    decodeCursor(cursor, idSchema),
  );
  const overseenRow = (row: OutlineRow): FormRow =>
    Object.assign(plainRow(row), { currentApprovers: row.waiting?.step.approvers ?? [] });
  return toPage(rows, limit, ({ id }) => id, all ? overseenRow : plainRow);
}
