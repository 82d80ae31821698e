import {cleanCode} from '../../values/typed';

export const COMPLAINT_STATUSES = [
  'open',
  'assigned',
  'accepted',
  'inspected',
  'estimate_pending',
  'estimate_approved',
  'estimate_rejected',
  'in_repair',
  'invoice_pending',
  'closed',
  'cancelled',
] as const;
export type ComplaintStatus = (typeof COMPLAINT_STATUSES)[number];

/** The actions on a complaint. Each appends events to its timeline. */
export const COMPLAINT_STEPS = [
  'raise',
  'assign',
  'reassign',
  'accept',
  'inspect',
  'submit_estimate',
  'approve_estimate',
  'reject_estimate',
  'submit_invoice',
  'approve_invoice',
  'reject_invoice',
  'cancel',
] as const;
export type ComplaintStep = (typeof COMPLAINT_STEPS)[number];

export const FAULT_CATEGORIES = [
  'no_water',
  'low_discharge',
  'motor_not_starting',
  'tripping',
  'noise',
  'leakage',
  'other',
] as const;
export type FaultCategory = (typeof FAULT_CATEGORIES)[number];

export const COVER_SOURCES = ['warranty', 'amc'] as const;

/** Who has to act next on a station's job. */
export const NEXT_ACTORS = ['station', 'ho'] as const;
export type NextActor = (typeof NEXT_ACTORS)[number];

export const MAX_COMPLAINT_PHOTOS = 3;

export const COMPLAINT_NUMBER_PREFIX = 'C-';

export function formatComplaintNumber(number: number): string {
  return `${COMPLAINT_NUMBER_PREFIX}${number}`;
}

/** Parses "C-10482", "c 10482" or "10482". Returns null for any other `text`. */
export function parseComplaintNumber(text: string): number | null {
  const digits = /^(?:C-?)?(\d{1,9})$/.exec(cleanCode(text))?.[1];
  return digits ? Number(digits) : null;
}
