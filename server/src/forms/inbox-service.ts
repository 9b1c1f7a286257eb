import {
  calendarDateSchema,
  daysByYear,
  type FormListQuery,
  type FormRow,
  idSchema,
  type LeaveOutlook,
  leaveOutlook,
  noOutlook,
  type Page,
  rowOf,
} from '@hr-approval/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { decodeCursor, toPage } from '../db/paging';
import type { Scope } from '../db/scope';
import { Encoded } from '../http/encoded';
import { withContent } from './columns';
import { type InboxIndex, inboxIndex, parseIndex, type WaitingRow, waitingRows } from './inbox-queries';

interface Remembered {
  stamp: string;
  form: ReturnType<typeof withContent<WaitingRow>>;
  days: Map<number, number>;
  /** The row as last sent, with everything outside the form that went into it. */
  sent?: { reader: string; outlook: LeaveOutlook; row: Encoded<FormRow> };
}

/**
 * An inbox is read far more often than its forms change. Which forms a person sees, and every figure beside them,
 * is asked of the database each time; only what follows from an unchanged answer is remembered.
 */
const remembered = new LRUCache<string, Remembered>({ max: 12_000 });

async function recall(scope: Scope, stamps: InboxIndex['forms']): Promise<Remembered[]> {
  const found = new Map<string, Remembered>();
  const missing = new Map<string, string>();
  for (const [id, stamp] of stamps) {
    const known = remembered.get(id);
    if (known?.stamp === stamp) found.set(id, known);
    else missing.set(id, stamp);
  }
  for (const row of missing.size > 0 ? await waitingRows(scope, [...missing.keys()]) : []) {
    const fresh = { stamp: missing.get(row.id)!, form: withContent(row), days: daysByYear(row.charges) };
    found.set(row.id, fresh);
    remembered.set(row.id, fresh);
  }
  return stamps.map(([id]) => found.get(id)!);
}

function groupBy<Row extends [string, ...unknown[]], Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
): Map<string | null, Item[]> {
  const groups = new Map<string | null, Item[]>();
  for (const row of rows) {
    const group = groups.get(row[0]);
    if (group) group.push(toItem(row));
    else groups.set(row[0], [toItem(row)]);
  }
  return groups;
}

const outlookFigures = Object.keys(noOutlook) as (keyof LeaveOutlook)[];

function sameOutlook(a: LeaveOutlook, b: LeaveOutlook): boolean {
  return outlookFigures.every((figure) => a[figure] === b[figure]);
}

type InboxPage = Encoded<Page<FormRow>>;

async function pageOf(scope: Scope, reader: string, index: InboxIndex, limit: number): Promise<InboxPage> {
  const balances = groupBy(index.balances, ([, year, entitled, used]) => ({
    year: Number(year),
    annualEntitled: Number(entitled),
    annualUsed: Number(used),
  }));
  const absences = groupBy(index.absences, ([, userId, startDate, endDate, status]) => ({
    userId,
    startDate,
    endDate,
    status,
  }));

  const encode = (entry: Remembered): Encoded<FormRow> => {
    const { form, days, sent } = entry;
    const outlook = leaveOutlook(form, days, balances.get(form.requesterId) ?? [], absences.get(form.teamId) ?? []);
    if (sent?.reader === reader && sameOutlook(sent.outlook, outlook)) return sent.row;
    entry.sent = { reader, outlook, row: Encoded.of(rowOf(form, scope.caller, scope.today, outlook)) };
    return entry.sent.row;
  };
  return Encoded.page(toPage(await recall(scope, index.forms), limit, ({ form }) => [form.dueOn, form.id], encode));
}

const cursorSchema = z.tuple([calendarDateSchema, idSchema]);

/** A page follows from its reader, its limit and its index alone. */
const lastPages = new LRUCache<string, { index: string; page: InboxPage }>({
  maxSize: 12_000_000,
  sizeCalculation: ({ index, page }, key) => key.length + index.length + page.json.length,
  max: 2000,
});

export async function listInbox(scope: Scope, query: FormListQuery): Promise<InboxPage> {
  const index = await inboxIndex(scope, query, decodeCursor(query.cursor, cursorSchema));
  const reader = JSON.stringify([scope.caller, scope.today]);
  const key = `${reader} ${query.limit}`;
  const last = lastPages.get(key);
  if (last?.index === index) return last.page;
  const page = await pageOf(scope, reader, parseIndex(index), query.limit);
  lastPages.set(key, { index, page });
  return page;
}
