import {
  applyTransition,
  formatComplaintNumber,
  type NoticeKind,
  type TransitionStep,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {notify} from '../inbox/notify';
import {
  complaintEvents,
  complaints,
  type StoredComplaint,
} from './complaints.tables';

interface StepOptions {
  remark?: string | null;
  /** Other columns to set in the same update. */
  changes?: Partial<typeof complaints.$inferInsert>;
}

/** Applies `step` to a locked complaint and appends its timeline events. Throws if the state forbids it. */
export async function recordStep(
  {db, user, now}: Context,
  complaint: StoredComplaint,
  step: TransitionStep,
  {remark, changes}: StepOptions = {},
): Promise<void> {
  const {events, ...state} = applyTransition(complaint, step);
  await db
    .update(complaints)
    .set({...changes, ...state, updatedAt: now})
    .where(eq(complaints.id, complaint.id));
  await db.insert(complaintEvents).values(
    events.map((status, index) => ({
      complaintId: complaint.id,
      step,
      status,
      actorId: user.id,
      ssId: changes?.ssId,
      remark: index === 0 ? remark : null,
      at: now,
    })),
  );
}

/** Notifies the complaint's raiser and owner, and any `otherUserIds`. */
export function notifyFollowers(
  context: Context,
  complaint: StoredComplaint,
  kind: NoticeKind,
  otherUserIds: (string | null)[] = [],
): Promise<void> {
  return notify(
    context,
    [complaint.raisedBy, complaint.ownerId, ...otherUserIds],
    {
      kind,
      label: formatComplaintNumber(complaint.number),
      targetId: complaint.id,
    },
  );
}
