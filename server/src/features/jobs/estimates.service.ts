import {
  assertCurrentRevision,
  formatComplaintNumber,
  getSubmittedRevision,
  type EstimateApproval,
  type JobCard,
  type RevisionApproval,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {lockComplaint} from '../complaints/complaintAccess';
import type {StoredComplaint} from '../complaints/complaints.tables';
import {notifyFollowers, recordStep} from '../complaints/recordStep';
import {notify} from '../inbox/notify';
import {readStoredJobCard, toJobCard} from './jobs.queries';
import {jobCards, type StoredJobCard} from './jobs.tables';

export interface LockedJob {
  complaint: StoredComplaint;
  jobCard: StoredJobCard;
}

/** Locks the job card's complaint, then reads the job card again under that lock. */
export async function lockJob(
  context: Context,
  jobCardId: string,
): Promise<LockedJob> {
  const {complaintId} = await readStoredJobCard(context.db, jobCardId);
  const complaint = await lockComplaint(context, complaintId);
  return {complaint, jobCard: await readStoredJobCard(context.db, jobCardId)};
}

async function applyChanges(
  context: Context,
  id: string,
  changes: Partial<StoredJobCard>,
): Promise<JobCard> {
  const jobCard = await onlyRow(
    context.db
      .update(jobCards)
      .set(changes)
      .where(eq(jobCards.id, id))
      .returning(),
  );
  return toJobCard(context, jobCard);
}

export async function submitEstimate(
  context: Context,
  id: string,
): Promise<JobCard> {
  const {complaint, jobCard} = await lockJob(context, id);
  await recordStep(context, complaint, 'submit_estimate');
  return applyChanges(context, id, {
    status: 'pending',
    revision: getSubmittedRevision(jobCard),
    submittedAt: context.now,
    decidedAt: null,
  });
}

export async function approveEstimate(
  context: Context,
  id: string,
  {revision, remark = null, payer}: EstimateApproval,
): Promise<JobCard> {
  const {complaint, jobCard} = await lockJob(context, id);
  assertCurrentRevision(jobCard, revision);
  await recordStep(context, complaint, 'approve_estimate', {remark});
  await notifyFollowers(context, complaint, 'estimate_approved', [
    jobCard.ssId,
  ]);
  return applyChanges(context, id, {
    status: 'approved',
    payer: payer ?? jobCard.payer,
    hoRemark: remark,
    decidedAt: context.now,
  });
}

export async function rejectEstimate(
  context: Context,
  id: string,
  {revision, remark}: RevisionApproval,
): Promise<JobCard> {
  const {complaint, jobCard} = await lockJob(context, id);
  assertCurrentRevision(jobCard, revision);
  await recordStep(context, complaint, 'reject_estimate', {remark});
  await notify(context, [jobCard.ssId], {
    kind: 'estimate_rejected',
    label: formatComplaintNumber(complaint.number),
    targetId: complaint.id,
  });
  return applyChanges(context, id, {
    status: 'rejected',
    hoRemark: remark,
    decidedAt: context.now,
  });
}
