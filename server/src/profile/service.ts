import {
  type Colleague,
  type Counts,
  idSchema,
  type Language,
  type Me,
  type NamedCalendar,
  type Page,
} from '@hr-approval/core';
import { z } from 'zod';

import { decodeCursor, toPage } from '../db/paging';
import type { Scope } from '../db/scope';
import { inboxCounts } from '../forms/inbox-queries';
import { countUnread } from '../notifications/queries';
import { colleagueRows, type ColleagueSearch, loadCalendar, loadProfile, saveLocale } from './queries';

export async function getProfile(scope: Scope): Promise<Me> {
  const me = await loadProfile(scope);
  return me.hasReports && !me.roles.includes('approver') ? { ...me, roles: [...me.roles, 'approver'] } : me;
}

export async function changeLocale(scope: Scope, locale: Language): Promise<Me> {
  await saveLocale(scope, locale);
  return getProfile(scope);
}

export async function getCounts(scope: Scope): Promise<Counts> {
  const [inbox, unreadNotifications] = await Promise.all([inboxCounts(scope), countUnread(scope)]);
  return { inbox, unreadNotifications };
}

export function getCalendar(scope: Scope): Promise<NamedCalendar> {
  return loadCalendar(scope);
}

const nameCursor = z.tuple([z.string(), idSchema]);

export async function findColleagues(scope: Scope, search: ColleagueSearch): Promise<Page<Colleague>> {
  const rows = await colleagueRows(scope, search, decodeCursor(search.cursor, nameCursor));
  return toPage(
    rows,
    search.limit,
    ({ sortKey, id }) => [sortKey, id],
    ({ id, displayName, unitName }) => ({ id, displayName, unitName }),
  );
}
