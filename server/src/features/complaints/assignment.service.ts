import {
  addDaysToInstant,
  AppError,
  fieldError,
  formatComplaintNumber,
  found,
  type Assignment,
  type Complaint,
  type Page,
  type PageRequest,
  type StationOption,
} from '@pumpsetu/domain';
import {and, count, desc, eq, sql} from 'drizzle-orm';
import {matchesWords, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {branches} from '../branches/branches.tables';
import {notify} from '../inbox/notify';
import {jobCards} from '../jobs/jobs.tables';
import {readSettings} from '../settings/settings.service';
import {users} from '../users/users.tables';
import {lockComplaint} from './complaintAccess';
import {isUnfinished} from './complaintColumns';
import {complaints} from './complaints.tables';
import {readComplaint} from './readComplaint';
import {notifyFollowers, recordStep} from './recordStep';

const isActiveStation = and(eq(users.role, 'ss'), eq(users.active, true));

export async function listStationOptions(
  {db}: Context,
  complaintId: string,
  query: PageRequest & {q: string},
): Promise<Page<StationOption>> {
  const [complaint] = await db
    .select({branchId: complaints.branchId})
    .from(complaints)
    .where(eq(complaints.id, complaintId));
  const workloads = db
    .select({ssId: complaints.ssId, jobCount: count().as('job_count')})
    .from(complaints)
    .where(isUnfinished)
    .groupBy(complaints.ssId)
    .as('workloads');
  const inBranch = sql<boolean>`${eq(users.branchId, found(complaint).branchId)}`;
  const openJobCount = sql`coalesce(${workloads.jobCount}, 0)`.mapWith(Number);

  return readPage(
    db
      .select({
        id: users.id,
        name: users.name,
        address: users.address,
        branchName: branches.name,
        inBranch,
        openJobCount,
      })
      .from(users)
      .innerJoin(branches, eq(branches.id, users.branchId))
      .leftJoin(workloads, eq(workloads.ssId, users.id))
      .where(
        and(
          isActiveStation,
          matchesWords(query.q, [users.name, users.address, branches.name]),
        ),
      )
      .orderBy(desc(inBranch), openJobCount, users.name, users.id),
    query,
  );
}

export async function assignComplaint(
  context: Context,
  id: string,
  {ssId, expectedSsId}: Assignment,
): Promise<Complaint> {
  const {db, now} = context;
  const complaint = await lockComplaint(context, id);
  const previousSsId = complaint.ssId;
  if (expectedSsId !== undefined && expectedSsId !== previousSsId) {
    throw new AppError('assigned_meanwhile');
  }
  if (ssId === previousSsId) {
    throw fieldError('ssId', 'already_with_station');
  }
  if (!(await db.$count(users, and(eq(users.id, ssId), isActiveStation)))) {
    throw fieldError('ssId', 'unknown_station');
  }

  const {inspectionDueDays} = await readSettings(db);
  const inspectionDueAt = complaint.inspectedAt
    ? complaint.inspectionDueAt
    : addDaysToInstant(now, inspectionDueDays);
  await recordStep(context, complaint, previousSsId ? 'reassign' : 'assign', {
    changes: {ssId, inspectionDueAt},
  });
  if (previousSsId) {
    await db.update(jobCards).set({ssId}).where(eq(jobCards.complaintId, id));
    await notify(context, [previousSsId], {
      kind: 'complaint_moved_away',
      label: formatComplaintNumber(complaint.number),
    });
  }
  await notifyFollowers(context, complaint, 'complaint_assigned', [ssId]);
  return readComplaint(context, id);
}
