import {
  can,
  daysOfMonth,
  fieldError,
  formatPoints,
  type AdjustmentInput,
  type LedgerQuery,
  type Page,
  type RewardEntry,
} from '@pumpsetu/domain';
import {and, desc, eq, getTableColumns, sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {duringDays, eqIfGiven, onlyRow, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {ownScope} from '../../http/ownScope';
import {notify} from '../inbox/notify';
import {users} from '../users/users.tables';
import {getPointsBalance} from './getPointsBalance';
import {rewardEntries, rewardSchemes} from './rewards.tables';
import {declineUncoveredRequests, lockSpending} from './standing';

export async function listRewardEntries(
  {db, user}: Context,
  query: LedgerQuery,
): Promise<Page<RewardEntry> & {balance: number}> {
  const userId = ownScope(user, query.userId);
  const namedScheme = db
    .select({id: rewardSchemes.id})
    .from(rewardSchemes)
    .where(sql`lower(${rewardSchemes.name}) = lower(${query.scheme})`);
  const entries = db
    .select({
      ...getTableColumns(rewardEntries),
      userName: users.name,
      scheme: rewardSchemes.name,
    })
    .from(rewardEntries)
    .innerJoin(users, eq(users.id, rewardEntries.userId))
    .leftJoin(rewardSchemes, eq(rewardSchemes.id, rewardEntries.schemeId))
    .where(
      and(
        eqIfGiven(rewardEntries.userId, userId),
        eqIfGiven(users.branchId, query.branchId),
        duringDays(rewardEntries.createdAt, query),
        duringDays(
          rewardEntries.createdAt,
          query.month ? daysOfMonth(query.month) : {},
        ),
        query.scheme ? eq(rewardEntries.schemeId, namedScheme) : undefined,
      ),
    )
    .orderBy(desc(rewardEntries.createdAt), desc(rewardEntries.position));
  const [page, balance] = await Promise.all([
    readPage(entries, query),
    getPointsBalance(db, userId ?? user.id),
  ]);
  return {...page, balance};
}

export async function adjustPoints(
  context: Context,
  input: AdjustmentInput,
): Promise<RewardEntry> {
  const {db, user, now} = context;
  const [partner] = await db
    .select({name: users.name, role: users.role})
    .from(users)
    .where(eq(users.id, input.userId));
  if (!partner || !can(partner.role, 'earnRewards')) {
    throw fieldError('userId', 'not_an_earner');
  }
  await lockSpending(db);
  const id = randomUUID();
  const entry = await onlyRow(
    db
      .insert(rewardEntries)
      .values({
        ...input,
        id,
        refId: id,
        reason: 'adjust',
        cause: 'manual',
        adjustedBy: user.id,
        createdAt: now,
      })
      .returning(),
  );
  await notify(context, [input.userId], {
    kind: 'points_adjusted',
    label: formatPoints(input.points),
  });
  await declineUncoveredRequests(context, input.userId);
  return {...entry, userName: partner.name, scheme: null};
}
