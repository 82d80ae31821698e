export const JOB_STATUSES = [
  'draft',
  'pending',
  'approved',
  'rejected',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const PAYERS = ['ho', 'customer'] as const;
export type Payer = (typeof PAYERS)[number];

export const MAX_JOB_LINES = 50;
export const MAX_JOB_PHOTOS = 6;
