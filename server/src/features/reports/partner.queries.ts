import {
  getRatio,
  REPORTS,
  type FigureValues,
  type ReportQuery,
} from '@pumpsetu/domain';
import {count, eq, sql} from 'drizzle-orm';
import {countWhere, monthInIndia, sumWhere} from '../../db/queries';
import type {Context} from '../../http/context';
import {buildContractFilter} from '../amc/amc.queries';
import {amcContracts} from '../amc/amc.tables';
import {buildPayoutFilter} from '../payouts/payouts.service';
import {payouts} from '../payouts/payouts.tables';
import {serials} from '../pumps/pumps.tables';
import {buildLedgerFilter} from '../rewards/ledger.service';
import {rewardEntries} from '../rewards/rewards.tables';
import {buildSoldPumpFilter, isPumpRegistered} from '../sales/soldPumps';
import {users} from '../users/users.tables';
import {
  listSpannedMonths,
  sumFigures,
  sumProperty,
  type ReportTable,
} from './reportTable';
import {addPartnerNames} from './rowNames';

function toSaleFigures(
  soldCount: number,
  registeredCount: number,
): FigureValues {
  return {
    soldCount,
    registeredCount,
    unregisteredCount: soldCount - registeredCount,
    registrationRate: getRatio(100 * registeredCount, soldCount),
  };
}

export async function getDealerSales(
  {db}: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  const groups = await db
    .select({
      id: sql<string>`${serials.soldBy}`,
      soldCount: count(),
      registeredCount: countWhere(isPumpRegistered),
    })
    .from(serials)
    .where(buildSoldPumpFilter(db, query))
    .groupBy(serials.soldBy);
  const rows = groups.map(({id, soldCount, registeredCount}) => ({
    id,
    values: toSaleFigures(soldCount, registeredCount),
  }));
  return {
    rows: await addPartnerNames(db, rows),
    totals: toSaleFigures(
      sumProperty(groups, 'soldCount'),
      sumProperty(groups, 'registeredCount'),
    ),
  };
}

export async function getAmcRevenue(
  context: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  const {db} = context;
  const filters = {...query, q: ''};
  const contractMonth = monthInIndia(amcContracts.createdAt);
  const contractGroups = await db
    .select({
      month: contractMonth,
      count: count(),
      revenue: sumWhere(amcContracts.price),
    })
    .from(amcContracts)
    .innerJoin(users, eq(users.id, amcContracts.sellerId))
    .where(buildContractFilter(context, {...filters, subset: 'not_cancelled'}))
    .groupBy(contractMonth);
  const payoutMonth = monthInIndia(payouts.createdAt);
  const payoutGroups = await db
    .select({
      month: payoutMonth,
      paid: sumWhere(payouts.amount, eq(payouts.status, 'paid')),
      due: sumWhere(payouts.amount, eq(payouts.status, 'due')),
    })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.partnerId))
    .where(buildPayoutFilter(context, filters))
    .groupBy(payoutMonth);

  const rows = listSpannedMonths([...contractGroups, ...payoutGroups]).map(
    month => {
      const contractGroup = contractGroups.find(group => group.month === month);
      const payoutGroup = payoutGroups.find(group => group.month === month);
      return {
        month,
        values: {
          amcRevenue: contractGroup?.revenue ?? 0,
          contractCount: contractGroup?.count ?? 0,
          payoutsPaid: payoutGroup?.paid ?? 0,
          payoutsDue: payoutGroup?.due ?? 0,
        },
      };
    },
  );
  return {rows, totals: sumFigures(rows, REPORTS.amc.figures)};
}

export async function getPartnerPoints(
  context: Context,
  {from, to, branchId}: ReportQuery,
): Promise<ReportTable> {
  const {db} = context;
  const {points} = rewardEntries;
  const earned = buildLedgerFilter(context, {from, subset: 'earned'});
  const redeemed = buildLedgerFilter(context, {from, subset: 'redeemed'});
  const rows = await db
    .select({
      id: rewardEntries.userId,
      values: {
        pointsOutstanding: sumWhere(points),
        pointsEarned: sumWhere(points, earned),
        pointsRedeemed: sql`-${sumWhere(points, redeemed)}`.mapWith(Number),
      },
    })
    .from(rewardEntries)
    // Without `branchId`, the planner removes a left join but not an inner one.
    .leftJoin(users, eq(users.id, rewardEntries.userId))
    .where(buildLedgerFilter(context, {to, branchId}))
    .groupBy(rewardEntries.userId);
  return {
    rows: await addPartnerNames(db, rows),
    totals: sumFigures(rows, REPORTS.points.figures),
  };
}
