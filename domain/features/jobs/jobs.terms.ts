export const JOB_STATUSES = [
  'draft',
  'pending',
  'approved',
  'rejected',
] as const;

export const PAYERS = ['ho', 'customer'] as const;
export type Payer = (typeof PAYERS)[number];
