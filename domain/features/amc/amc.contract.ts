import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, periodQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {Payout} from '../payouts';
import {AMC_STATUSES, PAYMENT_MODES} from './amc.terms';

export const AmcContract = v.object({
  id: v.string(),
  serial: v.string(),
  modelName: v.string(),
  planId: v.string(),
  planName: v.string(),
  price: v.number(),
  payoutPct: v.number(),
  sellerId: v.string(),
  sellerName: v.string(),
  customerName: v.string(),
  customerMobile: v.string(),
  startDate: v.string(),
  endDate: v.string(),
  paymentMode: v.picklist(PAYMENT_MODES),
  status: v.picklist(AMC_STATUSES),
  payout: v.nullable(Payout),
  createdAt: v.string(),
  cancelledAt: v.nullable(v.string()),
  cancelReason: v.nullable(v.string()),
});
export type AmcContract = v.InferOutput<typeof AmcContract>;

export const AmcContractInput = v.object({
  serial: field.serial,
  planId: field.id,
  customerName: field.name,
  customerMobile: field.mobile,
  paymentMode: v.picklist(PAYMENT_MODES),
  /** Today if left out; or the day after the warranty ends. */
  startDate: field.blankable(field.day),
});
export type AmcContractInput = v.InferOutput<typeof AmcContractInput>;

const AMC_SUBSETS = ['not_cancelled'] as const;

export const AmcContractQuery = v.object({
  ...searchQuery,
  ...periodQuery,
  status: v.optional(v.picklist(AMC_STATUSES)),
  sellerId: v.optional(field.id),
  planId: v.optional(field.id),
  subset: v.optional(v.picklist(AMC_SUBSETS)),
});
export type AmcContractQuery = v.InferOutput<typeof AmcContractQuery>;

export const AmcLead = v.object({
  serial: v.string(),
  modelName: v.string(),
  customerName: v.string(),
  customerMobile: v.string(),
  /** Whichever cover ends last. */
  cover: v.picklist(['warranty', 'amc']),
  endDate: v.string(),
  /** The day after the active contract ends; null if no contract is active. */
  renewableFrom: v.nullable(v.string()),
});
export type AmcLead = v.InferOutput<typeof AmcLead>;

export const amcEndpoints = {
  list: {
    method: 'GET',
    path: '/amc-contracts',
    summary:
      'List the contracts that you sold, newest first; head office gets all',
    access: 'readAmc',
    query: AmcContractQuery,
    response: pageOf(AmcContract),
  },
  get: {
    method: 'GET',
    path: '/amc-contracts/:id',
    summary: 'Read a contract',
    access: 'readAmc',
    params: IdParams,
    response: AmcContract,
  },
  create: {
    method: 'POST',
    path: '/amc-contracts',
    summary: 'Create a contract or extended warranty, with its payout',
    access: 'sellAmc',
    idempotent: true,
    body: AmcContractInput,
    response: AmcContract,
  },
  cancel: {
    method: 'POST',
    path: '/amc-contracts/:id/cancel',
    summary: 'Cancel a contract, and withdraw or offset its payout',
    access: 'administer',
    params: IdParams,
    body: v.object({reason: field.remark}),
    response: AmcContract,
  },
  leads: {
    method: 'GET',
    path: '/amc-leads',
    summary: 'List your customers whose cover ends, or ended, within 60 days',
    access: 'sellAmc',
    query: v.object(searchQuery),
    response: pageOf(AmcLead),
  },
} as const satisfies Endpoints;
