import type {
  ApprovalCounts,
  ComplaintQueue,
  ComplaintQueueQuery,
  ComplaintStatus,
  Page,
  QueuedComplaint,
} from '@pumpsetu/domain';
import {and, eq, isNull, sql, type SQL} from 'drizzle-orm';
import {prepared} from '../../db/prepared';
import {onlyRow, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {models} from '../catalog/catalog.tables';
import {
  buildComplaintSearch,
  complaintRowColumns,
  isUnfinished,
  selectIsOverdue,
  stations,
} from '../complaints/complaintColumns';
import {complaints} from '../complaints/complaints.tables';
import {flags} from '../flags/flags.tables';
import {invoices} from '../invoices/invoices.tables';
import {jobCards} from '../jobs/jobs.tables';
import {redemptions} from '../rewards/rewards.tables';
import {spareOrderIsWaiting, spareOrders} from '../spares/spares.tables';

const QUEUE_STATUSES: Record<ComplaintQueue, ComplaintStatus> = {
  estimates: 'estimate_pending',
  assign: 'open',
  invoices: 'invoice_pending',
};

function buildQueueFilter(queue: ComplaintQueue): SQL | undefined {
  return and(
    isUnfinished,
    eq(complaints.status, QUEUE_STATUSES[queue]),
    eq(complaints.needsRevision, false),
  );
}

const selectCounts = prepared('approval_counts', db =>
  db
    .select({
      estimates: db.$count(complaints, buildQueueFilter('estimates')),
      assign: db.$count(complaints, buildQueueFilter('assign')),
      invoices: db.$count(complaints, buildQueueFilter('invoices')),
      spares: db.$count(spareOrders, spareOrderIsWaiting),
      redemptions: db.$count(redemptions, sql`${redemptions.status} = 'open'`),
      flags: db.$count(flags, isNull(flags.clearedAt)),
    })
    .from(sql`(select 1) as single_row`),
);

/** Counts each queue through an index range that excludes decided records. */
export function countApprovalQueues({db}: Context): Promise<ApprovalCounts> {
  return onlyRow(selectCounts(db).execute());
}

export function listComplaintQueue(
  {db, now}: Context,
  query: ComplaintQueueQuery,
): Promise<Page<QueuedComplaint>> {
  const total = sql`coalesce(${invoices.total}, ${jobCards.total})`;
  return readPage(
    db
      .select({
        ...complaintRowColumns,
        overdue: selectIsOverdue(now),
        total: total.mapWith(Number),
      })
      .from(complaints)
      .innerJoin(models, eq(models.id, complaints.modelId))
      .leftJoin(stations, eq(stations.id, complaints.ssId))
      .leftJoin(jobCards, eq(jobCards.complaintId, complaints.id))
      .leftJoin(invoices, eq(invoices.jobCardId, jobCards.id))
      .where(and(buildQueueFilter(query.queue), buildComplaintSearch(query.q)))
      .orderBy(complaints.updatedAt, complaints.number),
    query,
  );
}
