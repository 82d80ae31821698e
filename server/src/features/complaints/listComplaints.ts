import {
  daysOfMonth,
  type ComplaintQuery,
  type ComplaintRow,
  type Page,
} from '@pumpsetu/domain';
import {and, between, desc, eq, inArray, lt, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {duringDays, eqIfGiven, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {models} from '../catalog/catalog.tables';
import {jobCards, jobLines} from '../jobs/jobs.tables';
import {buildComplaintVisibility} from './complaintAccess';
import {
  buildComplaintSearch,
  complaintRowColumns,
  isUnfinished,
  selectIsOverdue,
  stations,
} from './complaintColumns';
import {complaints} from './complaints.tables';

function buildPartFilter(db: Db, partId: string): SQL {
  return inArray(
    complaints.id,
    db
      .select({id: jobCards.complaintId})
      .from(jobLines)
      .innerJoin(jobCards, eq(jobCards.id, jobLines.jobCardId))
      .where(and(eq(jobLines.partId, partId), eq(jobCards.status, 'approved'))),
  );
}

function buildMfgMonthFilter(month: string): SQL {
  const {from, to} = daysOfMonth(month);
  return between(complaints.mfgDate, from, to);
}

/** Builds the condition on `complaints` for the user's visibility and every filter in `query`. */
export function buildComplaintFilter(
  {db, user, now}: Context,
  query: Omit<ComplaintQuery, 'page' | 'size'>,
): SQL | undefined {
  const {status, mfgMonth, partId} = query;
  return and(
    buildComplaintVisibility(user),
    buildComplaintSearch(query.q),
    status === 'unfinished'
      ? isUnfinished
      : eqIfGiven(complaints.status, status),
    eqIfGiven(complaints.serial, query.serial),
    eqIfGiven(complaints.ssId, query.ssId),
    eqIfGiven(complaints.modelId, query.modelId),
    eqIfGiven(complaints.branchId, query.branchId),
    duringDays(complaints.createdAt, query),
    mfgMonth ? buildMfgMonthFilter(mfgMonth) : undefined,
    partId ? buildPartFilter(db, partId) : undefined,
    query.overdue ? lt(complaints.dueAt, now) : undefined,
  );
}

export function listComplaints(
  context: Context,
  query: ComplaintQuery,
): Promise<Page<ComplaintRow>> {
  return readPage(
    context.db
      .select({...complaintRowColumns, overdue: selectIsOverdue(context.now)})
      .from(complaints)
      .innerJoin(models, eq(models.id, complaints.modelId))
      .leftJoin(stations, eq(stations.id, complaints.ssId))
      .where(buildComplaintFilter(context, query))
      .orderBy(desc(complaints.createdAt), desc(complaints.number)),
    query,
  );
}
