import type {Role} from '@pumpsetu/domain';
import type {Destination} from '../../shared';

/** Maps each guide to the destination whose icon and tone it uses. */
export const GUIDE_DESTINATIONS = {
  registerOwnPump: 'NewWarranty',
  complainAboutOwnPump: 'Complaints',
  recordSale: 'NewSale',
  registerForCustomer: 'NewWarranty',
  receiveStock: 'Stock',
  complainForCustomer: 'Complaints',
  sellAmc: 'AmcContracts',
  redeemPoints: 'Rewards',
  submitEstimate: 'WorkQueue',
  submitInvoice: 'Invoices',
  orderSpares: 'SpareOrders',
  findPart: 'Catalog',
  workOffline: 'Sync',
  clearApprovals: 'Approvals',
  checkPayments: 'Statements',
  correctRecord: 'Serials',
  payPartners: 'Payouts',
  issueLogin: 'Users',
  importData: 'Imports',
  publishNews: 'NewsDesk',
} as const satisfies Record<string, Destination>;

export type Guide = keyof typeof GUIDE_DESTINATIONS;

export const GUIDES_BY_ROLE: Record<Role, Guide[]> = {
  customer: [
    'registerOwnPump',
    'complainAboutOwnPump',
    'findPart',
    'workOffline',
  ],
  dealer: [
    'recordSale',
    'registerForCustomer',
    'receiveStock',
    'complainForCustomer',
    'sellAmc',
    'redeemPoints',
    'findPart',
    'workOffline',
  ],
  mechanic: ['recordSale', 'findPart', 'redeemPoints', 'workOffline'],
  ss: [
    'submitEstimate',
    'orderSpares',
    'submitInvoice',
    'checkPayments',
    'sellAmc',
    'findPart',
  ],
  ho: [
    'clearApprovals',
    'complainForCustomer',
    'correctRecord',
    'payPartners',
    'issueLogin',
    'importData',
    'publishNews',
  ],
};
