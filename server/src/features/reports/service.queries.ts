import {
  getAgeRanges,
  getRatio,
  REPORTS,
  type ComplaintQuery,
  type FigureValues,
  type ReportQuery,
} from '@pumpsetu/domain';
import {count, sql, type SQL} from 'drizzle-orm';
import {countWhere, sumWhere} from '../../db/queries';
import type {Context} from '../../http/context';
import {complaints} from '../complaints/complaints.tables';
import {buildComplaintFilter} from '../complaints/listComplaints';
import {sumFigures, sumProperty, type ReportTable} from './reportTable';
import {addPartnerNames} from './rowNames';

function countComplaints(
  context: Context,
  filters: Partial<ComplaintQuery>,
): SQL<number> {
  return countWhere(buildComplaintFilter(context, {q: '', ...filters}));
}

export async function getOpenComplaints(
  context: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  const ages = getAgeRanges(context.today);
  const rows = await context.db
    .select({
      status: complaints.status,
      values: {
        openCount: count(),
        age0To2: countComplaints(context, ages.age0To2),
        age3To7: countComplaints(context, ages.age3To7),
        age8To30: countComplaints(context, ages.age8To30),
        ageOver30: countComplaints(context, ages.ageOver30),
        overdueCount: countComplaints(context, {overdue: true}),
      },
    })
    .from(complaints)
    .where(
      buildComplaintFilter(context, {...query, q: '', status: 'unfinished'}),
    )
    .groupBy(complaints.status)
    .orderBy(complaints.status);
  return {rows, totals: sumFigures(rows, REPORTS['open-complaints'].figures)};
}

interface StationSums {
  jobCount: number;
  closedCount: number;
  overdueCount: number;
  ratedCount: number;
  secondsToClose: number;
  ratingSum: number;
}

const SECONDS_PER_DAY = 86_400;

function toStationFigures({
  secondsToClose,
  ratingSum,
  ...counts
}: StationSums): FigureValues {
  return {
    ...counts,
    daysToClose: getRatio(secondsToClose, counts.closedCount * SECONDS_PER_DAY),
    rating: getRatio(ratingSum, counts.ratedCount),
  };
}

export async function getStationPerformance(
  context: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  const timeToClose = sql`sum(${complaints.closedAt} - ${complaints.createdAt})`;
  const groups = await context.db
    .select({
      id: sql<string>`${complaints.ssId}`,
      jobCount: count(),
      closedCount: countComplaints(context, {status: 'closed'}),
      overdueCount: countComplaints(context, {overdue: true}),
      ratedCount: countComplaints(context, {subset: 'with_rating'}),
      secondsToClose:
        sql`coalesce(extract(epoch from ${timeToClose}), 0)`.mapWith(Number),
      ratingSum: sumWhere(complaints.rating),
    })
    .from(complaints)
    .where(
      buildComplaintFilter(context, {...query, q: '', subset: 'with_station'}),
    )
    .groupBy(complaints.ssId);
  const rows = groups.map(({id, ...sums}) => ({
    id,
    values: toStationFigures(sums),
  }));
  return {
    rows: await addPartnerNames(context.db, rows),
    totals: toStationFigures({
      jobCount: sumProperty(groups, 'jobCount'),
      closedCount: sumProperty(groups, 'closedCount'),
      overdueCount: sumProperty(groups, 'overdueCount'),
      ratedCount: sumProperty(groups, 'ratedCount'),
      secondsToClose: sumProperty(groups, 'secondsToClose'),
      ratingSum: sumProperty(groups, 'ratingSum'),
    }),
  };
}
