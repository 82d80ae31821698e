import type {Complaint, ComplaintReview, EarlierRepair} from '@pumpsetu/domain';
import {and, desc, eq, inArray, ne, sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import type {Context} from '../../http/context';
import {partFits} from '../catalog/catalog.tables';
import {complaintNumber, stations} from '../complaints/complaintColumns';
import {complaints} from '../complaints/complaints.tables';
import {readComplaint} from '../complaints/readComplaint';
import {flagsOfPump} from '../flags/flags.service';
import {jobCards, jobLines} from '../jobs/jobs.tables';

const MAX_EARLIER_REPAIRS = 10;

async function listEarlierRepairs(
  db: Db,
  {id, serial}: Complaint,
): Promise<EarlierRepair[]> {
  const repairs = await db
    .select({
      id: complaints.id,
      number: complaintNumber,
      category: complaints.category,
      // Closing is the last step, so `updatedAt` equals `closedAt` and is never null.
      closedAt: complaints.updatedAt,
      stationName: stations.name,
      jobCardId: jobCards.id,
      total: jobCards.total,
    })
    .from(complaints)
    .innerJoin(jobCards, eq(jobCards.complaintId, complaints.id))
    .innerJoin(stations, eq(stations.id, jobCards.ssId))
    .where(
      and(
        eq(complaints.serial, serial),
        eq(complaints.status, 'closed'),
        ne(complaints.id, id),
      ),
    )
    .orderBy(desc(complaints.updatedAt))
    .limit(MAX_EARLIER_REPAIRS);
  const jobCardIds = repairs.map(repair => repair.jobCardId);
  const lines = await db
    .select()
    .from(jobLines)
    .where(inArray(jobLines.jobCardId, jobCardIds))
    .orderBy(jobLines.lineNo);
  return repairs.map(repair => ({
    ...repair,
    lines: lines.filter(line => line.jobCardId === repair.jobCardId),
  }));
}

/** A part with no models in the catalog is treated as universal, so it is never listed. */
async function listIncompatiblePartIds(
  db: Db,
  {jobCard, modelId}: Complaint,
): Promise<string[]> {
  const partIds = jobCard?.lines.flatMap(line => line.partId ?? []) ?? [];
  const rows = await db
    .select({partId: partFits.partId})
    .from(partFits)
    .where(inArray(partFits.partId, partIds))
    .groupBy(partFits.partId)
    .having(sql`bool_and(${ne(partFits.modelId, modelId)})`);
  return rows.map(row => row.partId);
}

export async function readComplaintReview(
  context: Context,
  id: string,
): Promise<ComplaintReview> {
  const {db} = context;
  const complaint = await readComplaint(context, id);
  const openFlags = await flagsOfPump(db, complaint.serial);
  return {
    ...complaint,
    earlierRepairs: await listEarlierRepairs(db, complaint),
    incompatiblePartIds: await listIncompatiblePartIds(db, complaint),
    flagReasons: [...new Set(openFlags.map(flag => flag.reason))],
  };
}
