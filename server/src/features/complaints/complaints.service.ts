import {
  AppError,
  type Complaint,
  type OpenComplaintCheck,
} from '@pumpsetu/domain';
import {and, eq} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {lockComplaint, selectIsVisible} from './complaintAccess';
import {complaintNumber, isUnfinished} from './complaintColumns';
import {complaints} from './complaints.tables';
import {readComplaint} from './readComplaint';
import {notifyFollowers, recordStep} from './recordStep';

export async function findOpenComplaint(
  {db, user}: Context,
  serial: string,
): Promise<OpenComplaintCheck> {
  const rows = await db
    .select({
      id: complaints.id,
      number: complaintNumber,
      isVisible: selectIsVisible(user),
    })
    .from(complaints)
    .where(and(eq(complaints.serial, serial), isUnfinished))
    .orderBy(complaints.number);
  return {
    exists: rows.length > 0,
    complaint: rows.find(row => row.isVisible) ?? null,
  };
}

export async function acceptComplaint(
  context: Context,
  id: string,
): Promise<Complaint> {
  const complaint = await lockComplaint(context, id);
  await recordStep(context, complaint, 'accept');
  await notifyFollowers(context, complaint, 'complaint_accepted');
  return readComplaint(context, id);
}

export async function cancelComplaint(
  context: Context,
  id: string,
): Promise<Complaint> {
  const complaint = await lockComplaint(context, id);
  await recordStep(context, complaint, 'cancel');
  await notifyFollowers(context, complaint, 'complaint_cancelled');
  return readComplaint(context, id);
}

export async function rateComplaint(
  context: Context,
  id: string,
  rating: number,
): Promise<Complaint> {
  const complaint = await lockComplaint(context, id);
  if (complaint.status !== 'closed') {
    throw new AppError('rate_after_closing');
  }
  await context.db
    .update(complaints)
    .set({rating})
    .where(eq(complaints.id, id));
  return readComplaint(context, id);
}
