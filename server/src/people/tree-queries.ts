import type { PersonRef, WeightedNode } from '@hr-approval/core';
import { type RawBuilder, sql } from 'kysely';

import type { OrgScope } from '../db/scope';

/** From the top down to the person; empty if there is no such person. */
export async function managerTrail({ db }: OrgScope, userId: string): Promise<PersonRef[]> {
  const { rows } = await sql<PersonRef>`
    with recursive trail as (
      select id, display_name, manager_id, 0 as height from users where id = ${userId}
      union all
      select m.id, m.display_name, m.manager_id, height + 1 from trail join users m on m.id = trail.manager_id
    ) select id, display_name as "displayName" from trail order by height desc`.execute(db);
  return rows;
}

/**
 * A subquery: these people, and everyone under them who has a team. The whole subtree is these and their direct
 * reports, found without a visit to the many who manage nobody.
 */
export function leadersUnder(userIds: string[]): RawBuilder<unknown> {
  return sql`(
    with recursive leaders (id) as (
      select unnest(${userIds}::uuid[])
      union
      select u.id from leaders join users u on u.manager_id = leaders.id and u.team_size > 0
    ) select id from leaders)`;
}

/** Active people under any of these people, other than themselves. */
export async function countFollowers({ db }: OrgScope, userIds: string[]): Promise<number> {
  const { rows } = await sql<{ followers: number }>`
    with recursive above (start, id) as (
      select id, manager_id from users where id = any(${userIds}::uuid[])
      union all
      select start, m.manager_id from above join users m on m.id = above.id
    ), nested as (select start from above where id = any(${userIds}::uuid[]))
    select coalesce(sum(case when id in (select start from nested) then -active::int else team_size end), 0)::int
      as followers
    from users where id = any(${userIds}::uuid[])`.execute(db);
  return rows[0]?.followers ?? 0;
}

/** These managers and everyone above them. A weight counts the team, less what hangs under another of the nodes. */
export async function linesAbove({ db }: OrgScope, managerIds: string[]): Promise<WeightedNode[]> {
  const { rows } = await sql<WeightedNode & { teamSize: number }>`
    with recursive line (id, manager_id, team_size) as (
      select id, manager_id, team_size from users where id = any(${managerIds}::uuid[])
      union
      select m.* from line, lateral (select id, manager_id, team_size from users where id = line.manager_id limit 1) m
    )
    select id, manager_id as "parentId", team_size as "teamSize",
      (select coalesce(sum(r.active::int + r.team_size), 0)::int from users r where r.manager_id = line.id) as weight
    from line`.execute(db);
  const nodes = new Map(rows.map((row) => [row.id, row]));
  for (const { parentId, teamSize } of rows) {
    const parent = parentId && nodes.get(parentId);
    if (parent) parent.weight -= teamSize;
  }
  return rows;
}

export async function saveTeamSizes({ db }: OrgScope, sizes: Map<string, number>): Promise<void> {
  await sql`
    update users set team_size = size
    from unnest(${[...sizes.keys()]}::uuid[], ${[...sizes.values()]}::int[]) as counted (user_id, size)
    where id = user_id and team_size <> size`.execute(db);
}
