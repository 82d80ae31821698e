import type {TextKey} from '../../i18n';

export type ValueType =
  | 'text'
  | 'boolean'
  | 'rupees'
  | 'day'
  | 'instant'
  | 'language'
  | 'role'
  | 'roles'
  | 'rewardEvent'
  | 'newsType'
  | 'importKind'
  /** A JSON object, displayed as one row per changed key. */
  | 'specs'
  | 'translations'
  /** Only the fact of the change is displayed. */
  | 'hidden';

/** The label and value type of each field name that the server passes to `recordChange`. */
export const AUDIT_FIELDS = {
  name: ['common.name', 'text'],
  active: ['common.active', 'boolean'],
  address: ['common.address', 'text'],
  phone: ['common.phone', 'text'],
  gstin: ['common.gstin', 'text'],
  price: ['audit.field.price', 'rupees'],

  role: ['users.role', 'role'],
  loginId: ['auth.loginId', 'text'],
  password: ['auth.password', 'hidden'],
  mobile: ['common.mobile', 'text'],
  email: ['common.email', 'text'],
  branch: ['common.branch', 'text'],
  dealer: ['common.role.dealer', 'text'],
  language: ['profile.language', 'language'],

  companyName: ['settings.companyName', 'text'],
  gstRate: ['settings.gstRate', 'text'],
  defaultHsn: ['settings.defaultHsn', 'text'],
  defaultSac: ['settings.defaultSac', 'text'],
  inspectionDueDays: ['settings.inspectionDueDays', 'text'],
  closingDueDays: ['settings.closingDueDays', 'text'],

  event: ['audit.field.event', 'rewardEvent'],
  modelCategory: ['audit.field.category', 'text'],
  points: ['audit.field.points', 'text'],
  startDate: ['audit.field.startDate', 'day'],
  endDate: ['audit.field.endDate', 'day'],
  months: ['audit.field.months', 'text'],
  payoutPct: ['audit.field.payoutPct', 'text'],

  hp: ['common.hp', 'text'],
  stage: ['common.stage', 'text'],
  phase: ['common.phase', 'text'],
  category: ['audit.field.category', 'text'],
  warrantyMonths: ['audit.field.warrantyMonths', 'text'],
  specs: ['audit.field.specs', 'specs'],
  imageUrl: ['audit.field.photo', 'hidden'],
  hsn: ['audit.field.hsn', 'text'],
  models: ['audit.field.models', 'text'],

  type: ['news.postType', 'newsType'],
  title: ['news.titleColumn', 'translations'],
  body: ['audit.field.body', 'translations'],
  pinned: ['news.pinned', 'boolean'],
  roles: ['news.audience', 'roles'],
  publishedAt: ['news.status.published', 'instant'],
  withdrawn: ['news.status.withdrawn', 'boolean'],

  kind: ['imports.kind', 'importKind'],
  created: ['imports.created', 'text'],
  updated: ['imports.updated', 'text'],
  unchanged: ['imports.unchanged', 'text'],
  refused: ['imports.refused', 'text'],
} as const satisfies Record<string, [TextKey, ValueType]>;

export function isAuditField(
  field: string,
): field is keyof typeof AUDIT_FIELDS {
  return field in AUDIT_FIELDS;
}
