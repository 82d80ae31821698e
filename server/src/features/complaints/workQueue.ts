import type {NextActor, Page, WorkItem, WorkQuery} from '@pumpsetu/domain';
import {and, eq, lt, ne, not, sql, type SQL} from 'drizzle-orm';
import {countWhere, onlyRow, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {models} from '../catalog/catalog.tables';
import {
  buildComplaintSearch,
  complaintRowColumns,
  isUnfinished,
  selectIsOverdue,
  stations,
} from './complaintColumns';
import {complaints} from './complaints.tables';

/** The SQL form of `getNextActor(complaint) === 'ho'` for an assigned complaint. */
const awaitsHeadOffice = sql`(${complaints.status} in ('estimate_pending', 'invoice_pending') and not ${complaints.needsRevision})`;

const NEXT_ACTOR_FILTERS: Record<NextActor, SQL> = {
  station: not(awaitsHeadOffice),
  ho: awaitsHeadOffice,
};

export interface StationJobCounts extends Record<NextActor, number> {
  /** Assigned and not yet accepted. */
  new: number;
  /** Accepted and not yet closed. */
  inProgress: number;
  overdue: number;
}

/** Counts the unfinished jobs of the signed-in station. */
export function countStationJobs({
  db,
  user,
  now,
}: Context): Promise<StationJobCounts> {
  return onlyRow(
    db
      .select({
        new: countWhere(eq(complaints.status, 'assigned')),
        inProgress: countWhere(ne(complaints.status, 'assigned')),
        overdue: countWhere(lt(complaints.dueAt, now)),
        station: countWhere(NEXT_ACTOR_FILTERS.station),
        ho: countWhere(NEXT_ACTOR_FILTERS.ho),
      })
      .from(complaints)
      .where(and(eq(complaints.ssId, user.id), isUnfinished)),
  );
}

export async function listWorkQueue(
  context: Context,
  query: WorkQuery,
): Promise<Page<WorkItem> & {counts: StationJobCounts}> {
  const {db, user, now} = context;
  const page = await readPage(
    db
      .select({
        ...complaintRowColumns,
        overdue: selectIsOverdue(now),
        address: complaints.address,
        dueAt: complaints.dueAt,
      })
      .from(complaints)
      .innerJoin(models, eq(models.id, complaints.modelId))
      .leftJoin(stations, eq(stations.id, complaints.ssId))
      .where(
        and(
          eq(complaints.ssId, user.id),
          isUnfinished,
          query.nextActor && NEXT_ACTOR_FILTERS[query.nextActor],
          buildComplaintSearch(query.q),
        ),
      )
      .orderBy(awaitsHeadOffice, complaints.dueAt, complaints.number),
    query,
  );
  return {...page, counts: await countStationJobs(context)};
}
