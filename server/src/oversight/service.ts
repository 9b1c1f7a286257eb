import {
  type AuditRecord,
  idSchema,
  type Overview,
  type Page,
  type PageQuery,
  shiftDate,
  yearOf,
} from '@hr-approval/core';

import { listChains } from '../chains/chain-service';
import { decodeCursor, toPage } from '../db/paging';
import type { Scope } from '../db/scope';
import { selectAudit, selectFindings } from './queries';

/** How early people begin to ask for next year's leave. */
const nextYearNoticeDays = 45;

export async function readOverview(scope: Scope): Promise<Overview> {
  const year = yearOf(scope.today);
  const years = [...new Set([year, yearOf(shiftDate(scope.today, nextYearNoticeDays))])];
  const [findings, chains] = await Promise.all([selectFindings(scope, years), listChains(scope)]);
  const inactiveSteps = chains.flatMap(({ formTypeId, kind, steps }) =>
    steps
      .filter((step) => step.userInactive)
      .map(({ order, userName }) => ({ formTypeId, kind, order, displayName: userName ?? '' })),
  );
  return { year, ...findings, inactiveSteps };
}

export async function listAudit(scope: Scope, { cursor, limit }: PageQuery): Promise<Page<AuditRecord>> {
  return toPage(await selectAudit(scope, decodeCursor(cursor, idSchema), limit + 1), limit, ({ id }) => id);
}
