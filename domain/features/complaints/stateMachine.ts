import {AppError} from '../../errors/AppError';
import type {ErrorCode} from '../../errors/codes';
import type {
  ComplaintStatus,
  ComplaintStep,
  NextActor,
} from './complaints.terms';

export interface ComplaintState {
  status: ComplaintStatus;
  needsRevision: boolean;
}

export type TransitionStep = Exclude<ComplaintStep, 'raise'>;

/** A rejected invoice leaves the status at `invoice_pending`, so it has its own key. */
type StateKey = ComplaintStatus | 'invoice_rejected';

interface Transition {
  from: StateKey[];
  /** Omitted when the status does not change. */
  to?: ComplaintStatus;
  /** The statuses that the step appends to the timeline, in order. */
  events: ComplaintStatus[];
  needsRevision?: boolean;
  /** Thrown when the current state is not in `from`. */
  errorCode: ErrorCode;
}

const TRANSITIONS: Record<TransitionStep, Transition> = {
  assign: {
    from: ['open'],
    to: 'assigned',
    events: ['assigned'],
    errorCode: 'cannot_assign',
  },
  reassign: {
    from: ['assigned', 'accepted', 'inspected'],
    events: ['assigned'],
    errorCode: 'cannot_assign',
  },
  accept: {
    from: ['assigned'],
    to: 'accepted',
    events: ['accepted'],
    errorCode: 'already_accepted',
  },
  inspect: {
    from: ['accepted'],
    to: 'inspected',
    events: ['inspected'],
    errorCode: 'accept_first',
  },
  submit_estimate: {
    from: ['inspected'],
    to: 'estimate_pending',
    events: ['estimate_pending'],
    needsRevision: false,
    errorCode: 'job_card_frozen',
  },
  approve_estimate: {
    from: ['estimate_pending'],
    to: 'in_repair',
    events: ['estimate_approved', 'in_repair'],
    errorCode: 'not_awaiting_decision',
  },
  reject_estimate: {
    from: ['estimate_pending'],
    to: 'inspected',
    events: ['estimate_rejected', 'inspected'],
    needsRevision: true,
    errorCode: 'not_awaiting_decision',
  },
  submit_invoice: {
    from: ['in_repair', 'invoice_rejected'],
    to: 'invoice_pending',
    events: ['invoice_pending'],
    needsRevision: false,
    errorCode: 'invoice_frozen',
  },
  approve_invoice: {
    from: ['invoice_pending'],
    to: 'closed',
    events: ['closed'],
    errorCode: 'not_awaiting_decision',
  },
  reject_invoice: {
    from: ['invoice_pending'],
    events: ['invoice_pending'],
    needsRevision: true,
    errorCode: 'not_awaiting_decision',
  },
  cancel: {
    from: ['open'],
    to: 'cancelled',
    events: ['cancelled'],
    errorCode: 'cannot_cancel_complaint',
  },
};

function getStateKey({status, needsRevision}: ComplaintState): StateKey {
  return status === 'invoice_pending' && needsRevision
    ? 'invoice_rejected'
    : status;
}

export function canTransition(
  state: ComplaintState,
  step: TransitionStep,
): boolean {
  return TRANSITIONS[step].from.includes(getStateKey(state));
}

interface TransitionResult extends ComplaintState {
  events: ComplaintStatus[];
}

/** Returns the state after `step`. Throws an AppError if `state` does not allow it. */
export function applyTransition(
  state: ComplaintState,
  step: TransitionStep,
): TransitionResult {
  const {to, events, needsRevision, errorCode} = TRANSITIONS[step];
  if (!canTransition(state, step)) {
    throw new AppError(errorCode);
  }
  return {
    status: to ?? state.status,
    needsRevision: needsRevision ?? state.needsRevision,
    events,
  };
}

export function canEditJobCard({status}: ComplaintState): boolean {
  return status === 'accepted' || status === 'inspected';
}

/** Returns who must act next, or null for a closed or cancelled complaint. */
export function getNextActor(state: ComplaintState): NextActor | null {
  switch (getStateKey(state)) {
    case 'closed':
    case 'cancelled':
      return null;
    case 'open':
    case 'estimate_pending':
    case 'invoice_pending':
      return 'ho';
    default:
      return 'station';
  }
}

export function isUnfinished(status: ComplaintStatus): boolean {
  return getNextActor({status, needsRevision: false}) !== null;
}
