import type {RewardEvent, Role} from '@pumpsetu/domain';
import {can, formatPoints} from '@pumpsetu/domain';
import {eq, ne, sql, type SQL} from 'drizzle-orm';
import type {WithSubqueryWithSelection} from 'drizzle-orm/pg-core';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import type {Context} from '../../http/context';
import {notify} from '../inbox/notify';
import {rewardEntries} from './rewards.tables';
import {declineUncoveredRequests, lockSpending, totalPoints} from './standing';

interface Award {
  event: RewardEvent;
  /** The sale or warranty. */
  refId: string;
  serial: string;
  modelCategory: string;
  earners: {id: string; role: Role}[];
}

type PointsByUser = Record<string, number>;

const given = sql.placeholder;

type WrittenAwards = WithSubqueryWithSelection<
  {userId: SQL.Aliased<string>; points: SQL.Aliased<number>},
  'written'
>;

/** A CTE that inserts each earner's rule entry and scheme entries. `getAwardValues` fills its placeholders. */
export function buildAwardInsert(db: Db): WrittenAwards {
  const fitsTheRecord = sql`active and event = ${given('event')}
    and (model_category is null or lower(model_category) = lower(${given('modelCategory')}))`;
  return db.$with('written', {
    userId: sql<string>`user_id`.as('user_id'),
    points: sql<number>`points`.as('points'),
  }).as(sql`
    insert into reward_entries (user_id, points, reason, scheme_id, ref_id, serial, created_at)
    select earner.id, award.points, award.reason, award.scheme_id,
      ${given('refId')}::uuid, ${given('serial')}::text, ${given('now')}::timestamptz
    from jsonb_to_recordset(${given('earners')}::jsonb) as earner (id uuid, role text)
    cross join lateral (
      (select points, event as reason, null::uuid as scheme_id from reward_rules
        where ${fitsTheRecord} and role = earner.role
        order by model_category nulls last limit 1)
      union all
      select points, 'scheme', id from reward_schemes
        where ${fitsTheRecord} and (role is null or role = earner.role)
          and ${given('today')}::date between start_date and end_date
    ) as award
    where award.points > 0
    returning user_id, points`);
}

export function getAwardValues(
  {now, today}: Context,
  award: Award,
): Record<string, string> {
  const earners = award.earners
    .filter(({role}) => can(role, 'earnRewards'))
    .map(({id, role}) => ({id, role}));
  return {...award, earners: JSON.stringify(earners), now, today};
}

const writeAwards = prepared('write_awards', db => {
  const awards = buildAwardInsert(db);
  return db.with(awards).select().from(awards);
});

export function sumByUser(
  entries: {userId: string; points: number}[],
): PointsByUser {
  const sums: PointsByUser = {};
  for (const {userId, points} of entries) {
    sums[userId] = (sums[userId] ?? 0) + points;
  }
  return sums;
}

/** Returns the points by user id, omitting users who earned none. */
export async function awardPoints(
  context: Context,
  award: Award,
): Promise<PointsByUser> {
  return sumByUser(
    await writeAwards(context.db).execute(getAwardValues(context, award)),
  );
}

/** Takes back whatever a sale or warranty still holds, with `adjust` entries. */
export async function undoPoints(
  context: Context,
  refId: string,
  note: string,
): Promise<void> {
  const {db, user, now} = context;
  const {userId, schemeId, serial} = rewardEntries;
  await lockSpending(db);
  const earned = await db
    .select({userId, schemeId, serial, points: totalPoints()})
    .from(rewardEntries)
    .where(eq(rewardEntries.refId, refId))
    .groupBy(userId, schemeId, serial)
    .having(ne(totalPoints(), 0));
  if (earned.length === 0) {
    return;
  }
  await db.insert(rewardEntries).values(
    earned.map(entry => ({
      ...entry,
      points: -entry.points,
      reason: 'adjust' as const,
      cause: 'reversal' as const,
      refId,
      note,
      adjustedBy: user.id,
      createdAt: now,
    })),
  );
  for (const [earnerId, points] of Object.entries(sumByUser(earned))) {
    await notify(context, [earnerId], {
      kind: 'points_adjusted',
      label: formatPoints(-points),
    });
    await declineUncoveredRequests(context, earnerId);
  }
}
