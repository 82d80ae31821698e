// The addresses that test/e2e/screens.spec.ts opens.
// test/app/screenCases.test.ts fails if they omit a registered screen.
import {
  APPROVAL_QUEUES,
  REPORT_NAMES,
  ROLES,
  type Role,
} from '@pumpsetu/domain';

export interface ScreenCase {
  /** Relative to /app/. A `:name` segment takes that field of the first item of `listPath`. */
  path: string;
  listPath?: string;
}

type CaseRow = [roles: readonly Role[], path: string, listPath?: string];

const COMPLAINT_ROLES: Role[] = ['customer', 'dealer', 'ss', 'ho'];
const REGISTERED_PUMPS = '/serials?status=registered';
const PUMPS_IN_STOCK = '/serials?status=with_dealer';

const SHARED_ROWS: CaseRow[] = [
  [ROLES, ''],
  [ROLES, 'scan'],
  [ROLES, 'scan/complaint'],
  [ROLES, 'inbox'],
  [ROLES, 'news'],
  [ROLES, 'news/:id', '/news'],
  [ROLES, 'catalog'],
  [ROLES, 'models/:id', '/models'],
  [ROLES, 'parts/:id', '/parts'],
  [ROLES, 'profile'],
  [ROLES, 'profile/password'],
  [ROLES, 'help'],
  [ROLES, 'sync'],

  [['customer'], 'my-products'],
  [COMPLAINT_ROLES, 'pump/:serial', '/complaints?status=closed'],
  [['mechanic'], 'pump/:serial', '/sales'],
  [['dealer', 'mechanic'], 'stock'],
  [['dealer'], 'stock/scan'],
  [['dealer', 'mechanic', 'ho'], 'sales'],
  [['dealer', 'mechanic'], 'pump/:serial/sale', PUMPS_IN_STOCK],
  [['customer', 'dealer', 'ho'], 'warranties'],
  [['customer'], 'pump/:serial/warranty', '/serials'],
  [['dealer'], 'pump/:serial/warranty', PUMPS_IN_STOCK],

  [COMPLAINT_ROLES, 'complaints'],
  [COMPLAINT_ROLES, 'complaints/:id', '/complaints?status=unfinished'],
  [
    ['customer', 'dealer', 'ho'],
    'complaints/new?serial=:serial',
    '/warranties',
  ],
  [['ss'], 'work-queue'],
  [['ss'], 'complaints/:id/job-card', '/complaints?status=inspected'],
  [['ss', 'ho'], 'invoices'],
  [COMPLAINT_ROLES, 'invoices/:invoiceId', '/complaints?status=closed'],
  [['ss', 'ho'], 'statements'],
  [['ss', 'ho'], 'spare-orders'],
  [['ss', 'ho'], 'spare-orders/:id', '/spare-orders'],
  [['ss'], 'order-spares?partId=:id', '/parts'],

  [['dealer', 'mechanic', 'ho'], 'rewards'],
  [['dealer', 'mechanic', 'ho'], 'rewards/redemptions'],
  [['dealer', 'ss', 'ho'], 'amc'],
  [['dealer', 'ss', 'ho'], 'amc/contract/:id', '/amc-contracts'],
  [['dealer', 'ss'], 'amc/leads'],
  [['dealer', 'ss'], 'amc/new/:serial', '/amc-leads'],
  [['dealer', 'ss', 'ho'], 'payouts'],
];

const HEAD_OFFICE_CASES: ScreenCase[] = [
  ...APPROVAL_QUEUES.map(queue => ({path: `approvals?queue=${queue}`})),
  ...REPORT_NAMES.map(report => ({path: `reports?report=${report}`})),
  {path: 'approvals/estimates'},
  {path: 'serials'},
  {path: 'pump/:serial/correct', listPath: REGISTERED_PUMPS},
  {path: 'pump/:serial/correct/changeWarranty', listPath: REGISTERED_PUMPS},
  {path: 'models/:id/edit', listPath: '/models'},
  {path: 'parts/:id/edit', listPath: '/parts'},
  {path: 'admin'},
  {path: 'admin/users'},
  {path: 'admin/users/:id', listPath: '/admin/users?role=ss'},
  {path: 'admin/user'},
  {path: 'admin/branches'},
  {path: 'admin/branch/:id', listPath: '/admin/branches'},
  {path: 'admin/settings'},
  {path: 'admin/imports'},
  {path: 'admin/labels'},
  {path: 'admin/reward-rules'},
  {path: 'admin/reward-rule/:id', listPath: '/reward-rules'},
  {path: 'admin/schemes'},
  {path: 'admin/scheme/:id', listPath: '/reward-schemes'},
  {path: 'admin/points'},
  {path: 'admin/amc-plans'},
  {path: 'admin/amc-plan/:id', listPath: '/amc-plans'},
  {path: 'admin/news'},
  {path: 'admin/news-post/:id', listPath: '/news'},
  {path: 'admin/change-log'},
];

export function listScreenCases(role: Role): ScreenCase[] {
  const sharedCases = SHARED_ROWS.filter(([roles]) => roles.includes(role)).map(
    ([, path, listPath]) => ({path, listPath}),
  );
  return role === 'ho' ? [...sharedCases, ...HEAD_OFFICE_CASES] : sharedCases;
}
