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
