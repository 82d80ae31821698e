import {
  AppError,
  clearedPoints,
  EARNING_ROLES,
  fieldError,
  formatCount,
  found,
  redeemablePoints,
  type Page,
  type Redemption,
  type RedemptionInput,
  type RedemptionQuery,
} from '@pumpsetu/domain';
import {and, asc, desc, eq, getTableColumns, inArray} from 'drizzle-orm';
import {eqIfGiven, matchesWords, onlyRow, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {ownScope} from '../../http/ownScope';
import {notify} from '../inbox/notify';
import {users} from '../users/users.tables';
import {redemptions, rewardEntries} from './rewards.tables';
import {lockSpending, readStanding} from './standing';

const REDEMPTION = {
  ...getTableColumns(redemptions),
  userName: users.name,
  userRole: users.role,
};

export function listRedemptions(
  {db, user}: Context,
  query: RedemptionQuery,
): Promise<Page<Redemption>> {
  const {status} = query;
  const direction = status === 'open' ? asc : desc;
  return readPage(
    db
      .select(REDEMPTION)
      .from(redemptions)
      .innerJoin(users, eq(users.id, redemptions.userId))
      .where(
        and(
          eqIfGiven(redemptions.userId, ownScope(user, query.userId)),
          status === 'all' ? undefined : eq(redemptions.status, status),
          // Lets a search start from the partners instead of from every user.
          query.q ? inArray(users.role, EARNING_ROLES) : undefined,
          matchesWords(query.q, [users.name, users.mobile]),
        ),
      )
      .orderBy(direction(redemptions.position)),
    query,
  );
}

export async function requestRedemption(
  {db, user, now}: Context,
  input: RedemptionInput,
): Promise<Redemption> {
  await lockSpending(db);
  const limit = redeemablePoints(await readStanding(db, user.id));
  if (input.points > limit) {
    throw fieldError('points', 'not_enough_points', {limit});
  }
  const request = await onlyRow(
    db
      .insert(redemptions)
      .values({...input, userId: user.id, createdAt: now})
      .returning(),
  );
  return {...request, userName: user.name, userRole: user.role};
}

interface Decision {
  status: 'settled' | 'declined';
  remark?: string | null;
}

/** A record may have been flagged since the request was made, so the points are counted again. */
async function spendPoints(
  {db, user, now}: Context,
  request: Redemption,
  {remark}: Decision,
): Promise<void> {
  const limit = clearedPoints(await readStanding(db, request.userId));
  if (request.points > limit) {
    throw new AppError('not_enough_points', {limit});
  }
  await db.insert(rewardEntries).values({
    userId: request.userId,
    points: -request.points,
    reason: 'adjust',
    cause: 'redemption',
    refId: request.id,
    note: remark ?? request.note,
    adjustedBy: user.id,
    createdAt: now,
  });
}

export async function decideRedemption(
  context: Context,
  id: string,
  decision: Decision,
): Promise<Redemption> {
  const {db, user, now} = context;
  await lockSpending(db);
  const [row] = await db
    .select(REDEMPTION)
    .from(redemptions)
    .innerJoin(users, eq(users.id, redemptions.userId))
    .where(eq(redemptions.id, id));
  const request = found(row);
  if (request.status !== 'open') {
    throw new AppError('redemption_decided');
  }
  if (decision.status === 'settled') {
    await spendPoints(context, request, decision);
  }
  const decided = await onlyRow(
    db
      .update(redemptions)
      .set({...decision, decidedBy: user.id, decidedAt: now})
      .where(eq(redemptions.id, id))
      .returning(),
  );
  await notify(context, [request.userId], {
    kind: `redemption_${decision.status}`,
    label: formatCount(request.points),
  });
  return {...request, ...decided};
}
