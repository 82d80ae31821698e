import {ROLES, type Role} from './roles';

/**
 * Which roles may do what. Tiles, the navigator and the server's routes all
 * read this table; whose records a user reaches is each feature's own rule.
 */
const PERMISSIONS = {
  signedIn: ROLES,
  administer: ['ho'],
  approve: ['ho'],

  listPumps: ['customer', 'dealer', 'mechanic', 'ho'],
  readStock: ['dealer', 'mechanic'],
  receiveStock: ['dealer'],
  readSales: ['dealer', 'mechanic', 'ho'],
  recordSale: ['dealer', 'mechanic'],
  readWarranties: ['customer', 'dealer', 'ho'],
  registerWarranty: ['customer', 'dealer'],
  ownPumps: ['customer'],

  readComplaints: ['customer', 'dealer', 'ss', 'ho'],
  raiseComplaint: ['customer', 'dealer', 'ho'],
  repair: ['ss'],
  /** Drafts, due times and head office's remarks. */
  readJobInternals: ['ss', 'ho'],
  readInvoices: ['ss', 'ho'],

  readSpareOrders: ['ss', 'ho'],
  orderSpares: ['ss'],

  readRewards: ['dealer', 'mechanic', 'ho'],
  earnRewards: ['dealer', 'mechanic'],
  readAmc: ['dealer', 'ss', 'ho'],
  sellAmc: ['dealer', 'ss'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

export function can(role: Role, permission: Permission): boolean {
  const allowed: readonly Role[] = PERMISSIONS[permission];
  return allowed.includes(role);
}
