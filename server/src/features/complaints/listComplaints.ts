import {
  daysOfMonth,
  type ComplaintQuery,
  type ComplaintRow,
  type Instant,
} from '@pumpsetu/domain';
import {
  and,
  between,
  desc,
  eq,
  inArray,
  isNotNull,
  lt,
  ne,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {duringDays, eqIfGiven, type ListSelection} from '../../db/queries';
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
import {complaints, type StoredComplaint} from './complaints.tables';

/** Matches complaints whose approved estimate holds `partId`, or any catalog part if it is omitted. */
function buildPartFilter(db: Db, partId?: string): SQL {
  const hasPart =
    eqIfGiven(jobLines.partId, partId) ?? isNotNull(jobLines.partId);
  return inArray(
    complaints.id,
    db
      .select({id: jobCards.complaintId})
      .from(jobLines)
      .innerJoin(jobCards, eq(jobCards.id, jobLines.jobCardId))
      .where(and(hasPart, eq(jobCards.status, 'approved'))),
  );
}

function buildMfgMonthFilter(month: string): SQL {
  const {from, to} = daysOfMonth(month);
  return between(complaints.mfgDate, from, to);
}

function buildSubsetFilter(
  db: Db,
  subset: ComplaintQuery['subset'],
): SQL | undefined {
  switch (subset) {
    case 'not_cancelled':
      return ne(complaints.status, 'cancelled');
    case 'with_station':
      return isNotNull(complaints.ssId);
    case 'with_rating':
      return isNotNull(complaints.rating);
    case 'with_parts':
      return buildPartFilter(db);
    default:
      return undefined;
  }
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
    buildSubsetFilter(db, query.subset),
    query.overdue ? lt(complaints.dueAt, now) : undefined,
  );
}

export type SelectedComplaint = ComplaintRow &
  Pick<StoredComplaint, 'mfgDate' | 'closedAt'>;

export function getComplaintRowFields(
  now: Instant | Placeholder,
): typeof complaintRowColumns & {overdue: SQL<boolean>} {
  return {...complaintRowColumns, overdue: selectIsOverdue(now)};
}

/** Changes whenever a field of the row does, because every update gives a table row a new `xmin`. */
function selectRowVersion(now: Instant | Placeholder): SQL<string> {
  return sql`concat_ws(' ', ${complaints.number}, ${selectIsOverdue(now)},
    ${complaints}.xmin, ${models}.xmin, ${stations}.xmin)`;
}

/** A table that is joined here must also be part of `selectRowVersion`. */
export function selectComplaints(
  {db, now}: {db: Db; now: Instant | Placeholder},
  where: SQL | undefined,
): ListSelection<SelectedComplaint> {
  return db
    .select({
      ...getComplaintRowFields(now),
      mfgDate: complaints.mfgDate,
      closedAt: complaints.closedAt,
      version: selectRowVersion(now).as('version'),
    })
    .from(complaints)
    .innerJoin(models, eq(models.id, complaints.modelId))
    .leftJoin(stations, eq(stations.id, complaints.ssId))
    .where(where)
    .orderBy(desc(complaints.createdAt), desc(complaints.number));
}
