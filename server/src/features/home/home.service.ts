import {
  daysOfMonth,
  type HomeFigure,
  type HomeSummary,
  type Role,
} from '@pumpsetu/domain';
import {and, eq, gte, isNull, lt} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {countApprovalQueues} from '../approvals/approvals.service';
import {complaints} from '../complaints/complaints.tables';
import {countStationJobs} from '../complaints/workQueue';
import {countUnreadNotices} from '../inbox/inbox.service';
import {sumDuePayouts} from '../payouts/sumDuePayouts';
import {getPointsBalance} from '../rewards/getPointsBalance';
import {sales} from '../sales/sales.tables';
import {sumUnpaidInvoices} from '../statements/statements.service';
import {countStock} from '../stock/stock.service';
import {listPendingSetupSteps} from './setupSteps';

async function listDealerFigures(context: Context): Promise<HomeFigure[]> {
  const {db, user} = context;
  const [points, stock, payoutDue] = await Promise.all([
    getPointsBalance(db, user.id),
    countStock(context),
    sumDuePayouts(db, user.id),
  ]);
  return [
    {name: 'points', value: points},
    {name: 'inStock', value: stock.inStock},
    {name: 'toReceive', value: stock.toReceive},
    {name: 'payoutDue', value: payoutDue},
  ];
}

async function listMechanicFigures(context: Context): Promise<HomeFigure[]> {
  const {db, user, today} = context;
  const monthStart = daysOfMonth(today.slice(0, 7)).from;
  const [points, saleCount] = await Promise.all([
    getPointsBalance(db, user.id),
    db.$count(
      sales,
      and(
        eq(sales.mechanicId, user.id),
        gte(sales.saleDate, monthStart),
        isNull(sales.reversedAt),
      ),
    ),
  ]);
  const figures: HomeFigure[] = [
    {name: 'points', value: points},
    {name: 'salesThisMonth', value: saleCount},
  ];
  if (user.dealerId) {
    const {inStock} = await countStock(context);
    figures.push({name: 'inStock', value: inStock});
  }
  return figures;
}

async function listStationFigures(context: Context): Promise<HomeFigure[]> {
  const [jobs, unpaidAmount] = await Promise.all([
    countStationJobs(context),
    sumUnpaidInvoices(context.db, context.user.id),
  ]);
  return [
    {name: 'jobsToDo', value: jobs.station},
    {name: 'jobsAwaitingApproval', value: jobs.ho},
    {name: 'overdueJobs', value: jobs.overdue},
    {name: 'unpaidInvoices', value: unpaidAmount},
  ];
}

async function listHeadOfficeFigures(context: Context): Promise<HomeFigure[]> {
  const {db, now} = context;
  const [queues, overdueCount, payoutDue] = await Promise.all([
    countApprovalQueues(context),
    db.$count(complaints, lt(complaints.dueAt, now)),
    sumDuePayouts(db),
  ]);
  const {estimates, invoices, spares, redemptions} = queues;
  return [
    {name: 'toApprove', value: estimates + invoices + spares + redemptions},
    {name: 'toAssign', value: queues.assign},
    {name: 'overdueJobs', value: overdueCount},
    {name: 'payoutDue', value: payoutDue},
  ];
}

const FIGURE_QUERIES: Record<
  Role,
  (context: Context) => Promise<HomeFigure[]>
> = {
  // A customer's Home shows pump cards instead of figures.
  customer: async () => [],
  dealer: listDealerFigures,
  mechanic: listMechanicFigures,
  ss: listStationFigures,
  ho: listHeadOfficeFigures,
};

export async function getHomeSummary(context: Context): Promise<HomeSummary> {
  const [figures, unreadCount, pendingSetupSteps] = await Promise.all([
    FIGURE_QUERIES[context.user.role](context),
    countUnreadNotices(context),
    context.user.role === 'ho' ? listPendingSetupSteps(context.db) : [],
  ]);
  return {figures, unreadCount, pendingSetupSteps};
}
