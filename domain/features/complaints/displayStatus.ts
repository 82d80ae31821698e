import type {ComplaintStatus} from './complaints.terms';
import type {ComplaintState} from './stateMachine';

export type DisplayStatus = ComplaintStatus | 'invoice_rejected';

/** The status that users see, which names the rejection while `needsRevision` is true. */
export function getDisplayStatus({
  status,
  needsRevision,
}: ComplaintState): DisplayStatus {
  if (!needsRevision) {
    return status;
  }
  return status === 'inspected' ? 'estimate_rejected' : 'invoice_rejected';
}
