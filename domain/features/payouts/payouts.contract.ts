import * as v from 'valibot';
import {ROLES} from '../../access/roles';
import type {Endpoints} from '../../http/endpoint';
import {pageOf, periodQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';

/** A payout is withdrawn when its contract is cancelled before it is paid. */
export const PAYOUT_STATUSES = ['due', 'paid', 'withdrawn'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const MAX_BULK_PAYMENT_IDS = 5000;

export const Payout = v.object({
  id: v.string(),
  amcContractId: v.string(),
  partnerId: v.string(),
  /** Negative on the line that offsets a paid payout of a cancelled contract. */
  amount: v.number(),
  status: v.picklist(PAYOUT_STATUSES),
  /** When it was marked paid; `paidOn` is the day that the bank paid. */
  paidAt: v.nullable(v.string()),
  paidOn: v.nullable(v.string()),
  reference: v.nullable(v.string()),
  createdAt: v.string(),
});
export type Payout = v.InferOutput<typeof Payout>;

export const PayoutLine = v.object({
  ...Payout.entries,
  partnerName: v.string(),
  serial: v.string(),
  planName: v.string(),
});
export type PayoutLine = v.InferOutput<typeof PayoutLine>;

export const PayoutQuery = v.object({
  ...searchQuery,
  ...periodQuery,
  status: v.optional(v.picklist(PAYOUT_STATUSES)),
  partnerId: v.optional(field.id),
});
export type PayoutQuery = v.InferOutput<typeof PayoutQuery>;

export const PartnerDue = v.object({
  partnerId: v.string(),
  partnerName: v.string(),
  role: v.picklist(ROLES),
  branchName: v.string(),
  /** Net of offsetting lines. */
  amount: v.number(),
  ids: v.array(v.string()),
});
export type PartnerDue = v.InferOutput<typeof PartnerDue>;

export const PartnerDueQuery = v.object({
  ...searchQuery,
  branchId: v.optional(field.id),
});
export type PartnerDueQuery = v.InferOutput<typeof PartnerDueQuery>;

export const PayoutTotals = v.object({
  partnerName: v.string(),
  due: v.number(),
  paid: v.number(),
});
export type PayoutTotals = v.InferOutput<typeof PayoutTotals>;

/** How head office records a bank transfer. Without a day it is today's. */
export const BankPayment = v.object({
  reference: field.text(60),
  paidOn: field.blankable(field.day),
});
export type BankPayment = v.InferOutput<typeof BankPayment>;

export const BulkPayment = v.object({
  ids: v.pipe(
    v.array(field.id),
    v.minLength(1),
    v.maxLength(MAX_BULK_PAYMENT_IDS),
  ),
  ...BankPayment.entries,
});
export type BulkPayment = v.InferOutput<typeof BulkPayment>;

export const PaidPayouts = v.object({
  items: v.array(Payout),
  total: v.number(),
});
export type PaidPayouts = v.InferOutput<typeof PaidPayouts>;

export const payoutEndpoints = {
  list: {
    method: 'GET',
    path: '/payouts',
    summary: 'List due and paid payouts, newest first',
    access: 'readAmc',
    query: PayoutQuery,
    response: pageOf(PayoutLine),
  },
  totals: {
    method: 'GET',
    path: '/payouts/totals',
    summary: 'Read what is due and what was paid to one partner',
    access: 'readAmc',
    query: v.object({partnerId: v.optional(field.id)}),
    response: PayoutTotals,
  },
  dueByPartner: {
    method: 'GET',
    path: '/payouts/due',
    summary: 'List partners with what is due to each',
    access: 'administer',
    query: PartnerDueQuery,
    response: pageOf(PartnerDue),
  },
  pay: {
    method: 'POST',
    path: '/payouts/pay',
    summary: 'Mark due payouts paid, all or none',
    access: 'administer',
    body: BulkPayment,
    response: PaidPayouts,
  },
} as const satisfies Endpoints;
