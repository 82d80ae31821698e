import * as v from 'valibot';
import {ROLES} from '../../access/roles';
import type {Endpoints} from '../../http/endpoint';
import {pageOf, periodQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {toLatinDigits} from '../../values/typed';
import {OwnerInput, Warranty} from '../warranty';

export const Sale = v.object({
  id: v.string(),
  serial: v.string(),
  modelName: v.string(),
  sellerId: v.string(),
  sellerRole: v.picklist(ROLES),
  sellerName: v.string(),
  mechanicId: v.nullable(v.string()),
  mechanicName: v.nullable(v.string()),
  customerName: v.string(),
  /** Masked for a mechanic who only helped. */
  customerMobile: v.string(),
  saleDate: v.string(),
  invoiceNo: v.string(),
  createdAt: v.string(),
  reversedAt: v.nullable(v.string()),
});
export type Sale = v.InferOutput<typeof Sale>;

export const ListedSale = v.object({
  ...Sale.entries,
  /** The pump's warranty has been registered. */
  registered: v.boolean(),
});
export type ListedSale = v.InferOutput<typeof ListedSale>;

export const SaleReceipt = v.object({
  ...Sale.entries,
  warranty: v.nullable(Warranty),
  /** What the sender earned for the sale and its warranty, schemes included. */
  points: v.number(),
});
export type SaleReceipt = v.InferOutput<typeof SaleReceipt>;

/** What the seller's bill says. */
export const SaleDetails = v.object({
  ...OwnerInput.entries,
  saleDate: field.day,
  invoiceNo: v.pipe(field.text(40), v.transform(toLatinDigits)),
});
export type SaleDetails = v.InferOutput<typeof SaleDetails>;

export const SaleInput = v.object({
  serial: field.serial,
  ...SaleDetails.entries,
  /** Dealers only: the mechanic who helped. */
  mechanicMobile: field.blankable(field.mobile),
  /** Dealers only: also registers the warranty, to the buyer, from the sale date. */
  warranty: v.optional(v.object({location: field.address})),
});
export type SaleInput = v.InferOutput<typeof SaleInput>;

/** Each excludes reversed sales. */
export const SALE_SUBSETS = [
  'not_reversed',
  'registered',
  'unregistered',
] as const;

/** `from` and `to` go by the sale date, and `branchId` by the seller's branch. */
export const SaleQuery = v.object({
  ...searchQuery,
  ...periodQuery,
  sellerId: v.optional(field.id),
  modelId: v.optional(field.id),
  /** Matches only the sales of pumps that are currently sold. */
  mfgMonth: v.optional(field.month),
  subset: v.optional(v.picklist(SALE_SUBSETS)),
});
export type SaleQuery = v.InferOutput<typeof SaleQuery>;

export const saleEndpoints = {
  list: {
    method: 'GET',
    path: '/sales',
    summary: 'List sales, latest first',
    access: 'readSales',
    query: SaleQuery,
    response: pageOf(ListedSale),
  },
  create: {
    method: 'POST',
    path: '/sales',
    summary: 'Record a sale, and its warranty if asked',
    access: 'recordSale',
    idempotent: true,
    body: SaleInput,
    response: SaleReceipt,
  },
} as const satisfies Endpoints;
