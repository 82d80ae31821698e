export const AUDIT_SUBJECTS = [
  'user',
  'branch',
  'settings',
  'reward_rule',
  'scheme',
  'amc_plan',
  'model',
  'part',
  'news',
  'import',
] as const;
export type AuditSubject = (typeof AUDIT_SUBJECTS)[number];
