import {
  type Entitlement,
  type EntitlementInput,
  invalidField,
  type OpeningOptions,
  type Page,
  type PersonRef,
  fieldRefusal,
  Refusal,
  yearOf,
  type YearOpening,
} from '@hr-approval/core';

import { recordAudit } from '../audit/record-audit';
import type { OrgScope, Scope } from '../db/scope';
import {
  applyOpening,
  type EntitlementFigure,
  insertWhereMissing,
  selectEntitlements,
  selectOpening,
  selectPerson,
  upsertEntitlements,
} from './queries';

export async function listEntitlements(
  scope: OrgScope,
  userId: string,
): Promise<Page<Entitlement> & { user: PersonRef }> {
  const [user, items] = await Promise.all([selectPerson(scope, userId), selectEntitlements(scope, userId)]);
  if (!user) throw new Refusal('not_found', 'There is no such person.');
  return { user, items, nextCursor: null };
}

async function entitlementFor(scope: OrgScope, userId: string, year: number): Promise<Entitlement | undefined> {
  return (await selectEntitlements(scope, userId)).find((entitlement) => entitlement.year === year);
}

/** Sets many people's totals for a year in one statement, each person at most once. The caller writes the audit entry. */
export async function setEntitlements(scope: OrgScope, year: number, figures: EntitlementFigure[]): Promise<void> {
  const stored = await upsertEntitlements(scope, year, figures);
  const refused = figures.find(({ userId }) => !stored.has(userId));
  if (!refused) return;
  const used = (await entitlementFor(scope, refused.userId, year))?.annualUsed;
  throw fieldRefusal(
    'below_used',
    'annualEntitled',
    `${used} days of ${year} are used already, so the entitlement cannot be ${refused.annualEntitled}.`,
    { year, used },
  );
}

export async function setEntitlement(
  scope: Scope,
  userId: string,
  year: number,
  { annualEntitled, reason }: EntitlementInput,
): Promise<Entitlement> {
  const { user, items } = await listEntitlements(scope, userId);
  await setEntitlements(scope, year, [{ userId, annualEntitled }]);
  await recordAudit(scope, {
    action: 'entitlement.set',
    targetId: userId,
    targetName: user.displayName,
    reason,
    before: { year, annualEntitled: items.find((before) => before.year === year)?.annualEntitled ?? null },
    after: { year, annualEntitled },
  });
  scope.announce({ userIds: [userId] });
  return (await entitlementFor(scope, userId, year))!;
}

export async function fillEntitlements(
  scope: Scope,
  year: number,
  { annualEntitled, reason }: EntitlementInput,
): Promise<{ people: number }> {
  const people = await insertWhereMissing(scope, year, annualEntitled);
  if (people > 0) {
    await recordAudit(scope, { action: 'entitlements.filled', reason, after: { year, annualEntitled, people } });
    scope.announce({ everyone: true });
  }
  return { people };
}

function requireNear(scope: OrgScope, year: number): void {
  const next = yearOf(scope.today) + 1;
  if (year > next) throw invalidField('year', `No year after ${next} can be opened yet.`);
}

export function previewOpening(scope: OrgScope, year: number, options: OpeningOptions): Promise<YearOpening> {
  requireNear(scope, year);
  return selectOpening(scope, year, options);
}

export async function openYear(scope: Scope, year: number, options: OpeningOptions): Promise<YearOpening> {
  requireNear(scope, year);
  const opening = await applyOpening(scope, year, options);
  const { copied, carriedPeople, carriedDays } = opening;
  if (copied + carriedPeople > 0) {
    await recordAudit(scope, { action: 'year.opened', after: { year, copied, carriedPeople, carriedDays } });
    scope.announce({ everyone: true });
  }
  return opening;
}
