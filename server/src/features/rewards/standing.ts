import {
  clearedPoints,
  formatCount,
  type PointsStanding,
} from '@pumpsetu/domain';
import {and, eq, exists, isNull, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow, sumWhere} from '../../db/queries';
import type {Context} from '../../http/context';
import {flags} from '../flags/flags.tables';
import {notify} from '../inbox/notify';
import {redemptions, rewardEntries} from './rewards.tables';

/** The sum of the selected ledger entries. */
export function totalPoints(): SQL<number> {
  return sumWhere(rewardEntries.points);
}

/**
 * Whatever lowers or reserves points takes turns. Such writes are few, and a
 * reversal touches several partners, so one lock for all rules out a deadlock.
 * Earning never waits for it.
 */
export async function lockSpending(db: Db): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('spend_points'))`);
}

function openRequestsOf(userId: string): SQL | undefined {
  return and(eq(redemptions.userId, userId), eq(redemptions.status, 'open'));
}

export function readStanding(db: Db, userId: string): Promise<PointsStanding> {
  const own = eq(rewardEntries.userId, userId);
  const openFlags = db
    .select({id: flags.id})
    .from(flags)
    .where(
      and(eq(flags.recordId, rewardEntries.refId), isNull(flags.clearedAt)),
    );
  const flagged = db
    .select({points: totalPoints()})
    .from(rewardEntries)
    .where(and(own, exists(openFlags)));
  const requested = db
    .select({points: sumWhere(redemptions.points)})
    .from(redemptions)
    .where(openRequestsOf(userId));
  return onlyRow(
    db
      .select({
        balance: totalPoints(),
        flagged: sql`${flagged}`.mapWith(Number),
        requested: sql`${requested}`.mapWith(Number),
      })
      .from(rewardEntries)
      .where(own),
  );
}

/** After points are taken away: older requests keep their place, and those that no longer fit are declined. */
export async function declineUncoveredRequests(
  context: Context,
  userId: string,
): Promise<void> {
  const {db, user, now} = context;
  const requests = await db
    .select()
    .from(redemptions)
    .where(openRequestsOf(userId))
    .orderBy(redemptions.position);
  let left = clearedPoints(await readStanding(db, userId));
  for (const {id, points} of requests) {
    if (points <= left) {
      left -= points;
      continue;
    }
    await db
      .update(redemptions)
      .set({status: 'declined', decidedBy: user.id, decidedAt: now})
      .where(eq(redemptions.id, id));
    await notify(context, [userId], {
      kind: 'redemption_declined',
      label: formatCount(points),
    });
  }
}
