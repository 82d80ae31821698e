import {
  EARNING_ROLES,
  found,
  type BalanceQuery,
  type Page,
  type PartnerBalance,
  type RewardSummary,
} from '@pumpsetu/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lte,
  or,
  sql,
} from 'drizzle-orm';
import {
  eqIfGiven,
  matchesWords,
  monthInIndia,
  readPage,
} from '../../db/queries';
import type {Context} from '../../http/context';
import {ownScope} from '../../http/ownScope';
import {branches} from '../branches/branches.tables';
import {users} from '../users/users.tables';
import {RULE_ORDER} from './rewardRules.service';
import {rewardEntries, rewardRules, rewardSchemes} from './rewards.tables';
import {readStanding, totalPoints} from './standing';

const PARTNER = {
  userId: users.id,
  name: users.name,
  mobile: users.mobile,
  role: users.role,
  branchName: branches.name,
};

type Partner = Omit<PartnerBalance, 'balance'>;

export function listPartnerBalances(
  {db}: Context,
  query: BalanceQuery,
): Promise<Page<PartnerBalance>> {
  const balance = db
    .select({points: totalPoints()})
    .from(rewardEntries)
    .where(eq(rewardEntries.userId, users.id));
  return readPage(
    db
      .select({...PARTNER, balance: sql`${balance}`.mapWith(Number)})
      .from(users)
      .innerJoin(branches, eq(branches.id, users.branchId))
      .where(
        and(
          inArray(users.role, query.role ? [query.role] : EARNING_ROLES),
          eqIfGiven(users.branchId, query.branchId),
          matchesWords(query.q, [users.name, users.mobile, users.loginId]),
        ),
      )
      .orderBy(users.role, users.name, users.id),
    query,
  );
}

async function readLedgerOutline(
  {db, today}: Context,
  {userId}: Partner,
): Promise<Pick<RewardSummary, 'thisMonth' | 'months' | 'schemeNames'>> {
  const month = monthInIndia(rewardEntries.createdAt);
  const groups = await db
    .select({
      month,
      scheme: rewardSchemes.name,
      cause: rewardEntries.cause,
      points: totalPoints(),
    })
    .from(rewardEntries)
    .leftJoin(rewardSchemes, eq(rewardSchemes.id, rewardEntries.schemeId))
    .where(eq(rewardEntries.userId, userId))
    .groupBy(month, rewardSchemes.name, rewardEntries.cause)
    .orderBy(desc(month), rewardSchemes.name);
  return {
    thisMonth: groups
      .filter(
        group => today.startsWith(group.month) && group.cause !== 'redemption',
      )
      .reduce((sum, {points}) => sum + points, 0),
    months: [...new Set(groups.map(group => group.month))],
    schemeNames: [...new Set(groups.flatMap(({scheme}) => scheme ?? []))],
  };
}

function readRunningSchemes(
  {db, today}: Context,
  {userId, role}: Partner,
): Promise<RewardSummary['runningSchemes']> {
  return db
    .select({...getTableColumns(rewardSchemes), earned: totalPoints()})
    .from(rewardSchemes)
    .leftJoin(
      rewardEntries,
      and(
        eq(rewardEntries.userId, userId),
        eq(rewardEntries.schemeId, rewardSchemes.id),
      ),
    )
    .where(
      and(
        eq(rewardSchemes.active, true),
        or(isNull(rewardSchemes.role), sql`${rewardSchemes.role} = ${role}`),
        lte(rewardSchemes.startDate, today),
        gte(rewardSchemes.endDate, today),
      ),
    )
    .groupBy(rewardSchemes.id)
    .orderBy(rewardSchemes.endDate, rewardSchemes.name);
}

export async function readRewardSummary(
  context: Context,
  askedFor: string | undefined,
): Promise<RewardSummary> {
  const {db, user} = context;
  const [row] = await db
    .select(PARTNER)
    .from(users)
    .innerJoin(branches, eq(branches.id, users.branchId))
    .where(eq(users.id, ownScope(user, askedFor) ?? user.id));
  const partner = found(row);
  const [standing, outline, runningSchemes, rules] = await Promise.all([
    readStanding(db, partner.userId),
    readLedgerOutline(context, partner),
    readRunningSchemes(context, partner),
    db
      .select()
      .from(rewardRules)
      .where(
        sql`${rewardRules.active} and ${rewardRules.role} = ${partner.role}`,
      )
      .orderBy(...RULE_ORDER),
  ]);
  return {...partner, ...standing, ...outline, runningSchemes, rules};
}
