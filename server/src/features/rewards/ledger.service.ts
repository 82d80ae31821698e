import {
  can,
  daysOfMonth,
  fieldError,
  formatPoints,
  type AdjustmentInput,
  type LedgerQuery,
  type ListFilters,
  type Page,
  type RewardEntry,
} from '@pumpsetu/domain';
import {and, desc, eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import type {Db} from '../../db/database';
import {
  duringDays,
  eqIfGiven,
  onlyRow,
  readPage,
  type ListSelection,
} from '../../db/queries';
import type {Context} from '../../http/context';
import {ownScope} from '../../http/ownScope';
import {notify} from '../inbox/notify';
import {users} from '../users/users.tables';
import {getPointsBalance} from './getPointsBalance';
import {rewardEntries, rewardSchemes} from './rewards.tables';
import {declineUncoveredRequests, lockSpending} from './standing';

const SUBSET_FILTERS = {
  earned: sql`${rewardEntries.cause} is distinct from 'redemption'`,
  redeemed: eq(rewardEntries.cause, 'redemption'),
};

export function selectRewardEntries(
  db: Db,
  where: SQL | undefined,
): ListSelection<RewardEntry> {
  return db
    .select({
      ...getTableColumns(rewardEntries),
      userName: users.name,
      scheme: rewardSchemes.name,
    })
    .from(rewardEntries)
    .innerJoin(users, eq(users.id, rewardEntries.userId))
    .leftJoin(rewardSchemes, eq(rewardSchemes.id, rewardEntries.schemeId))
    .where(where)
    .orderBy(desc(rewardEntries.createdAt), desc(rewardEntries.position));
}

/** Builds the condition on `rewardEntries`. A `branchId` requires a join to the partner in `users`. */
export function buildLedgerFilter(
  {db, user}: Context,
  query: ListFilters<LedgerQuery>,
): SQL | undefined {
  const namedScheme = db
    .select({id: rewardSchemes.id})
    .from(rewardSchemes)
    .where(sql`lower(${rewardSchemes.name}) = lower(${query.scheme})`);
  return and(
    eqIfGiven(rewardEntries.userId, ownScope(user, query.userId)),
    eqIfGiven(users.branchId, query.branchId),
    duringDays(rewardEntries.createdAt, query),
    duringDays(
      rewardEntries.createdAt,
      query.month ? daysOfMonth(query.month) : {},
    ),
    query.scheme ? eq(rewardEntries.schemeId, namedScheme) : undefined,
    query.subset && SUBSET_FILTERS[query.subset],
  );
}

export async function listRewardEntries(
  context: Context,
  query: LedgerQuery,
): Promise<Page<RewardEntry> & {balance: number}> {
  const {db, user} = context;
  const userId = ownScope(user, query.userId);
  const entries = selectRewardEntries(db, buildLedgerFilter(context, query));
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
