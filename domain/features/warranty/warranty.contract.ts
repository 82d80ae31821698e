import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import {pageOf, periodQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';

export const WARRANTY_STATUSES = ['active', 'expired', 'void'] as const;
export type WarrantyStatus = (typeof WARRANTY_STATUSES)[number];

export const Warranty = v.object({
  id: v.string(),
  serial: v.string(),
  modelName: v.string(),
  customerId: v.string(),
  customerName: v.string(),
  customerMobile: v.string(),
  startDate: v.string(),
  endDate: v.string(),
  billPhotoUrl: v.nullable(v.string()),
  location: v.string(),
  status: v.picklist(WARRANTY_STATUSES),
  createdAt: v.string(),
});
export type Warranty = v.InferOutput<typeof Warranty>;

export const WarrantyReceipt = v.object({
  ...Warranty.entries,
  /** What the sender earned, schemes included. */
  points: v.number(),
});
export type WarrantyReceipt = v.InferOutput<typeof WarrantyReceipt>;

/** Who a pump belongs to, when someone else says so. */
export const OwnerInput = v.object({
  customerMobile: field.mobile,
  customerName: field.name,
});

export const WarrantyInput = v.object({
  serial: field.serial,
  ...v.partial(OwnerInput).entries,
  purchaseDate: field.day,
  location: field.address,
  billPhotoUrl: field.blankable(field.text(200)),
});
export type WarrantyInput = v.InferOutput<typeof WarrantyInput>;

/** `from` and `to` go by the start date, and `branchId` by the owner's branch. */
export const WarrantyQuery = v.object({
  ...searchQuery,
  ...periodQuery,
  status: v.optional(v.picklist(WARRANTY_STATUSES)),
});
export type WarrantyQuery = v.InferOutput<typeof WarrantyQuery>;

export const warrantyEndpoints = {
  list: {
    method: 'GET',
    path: '/warranties',
    summary: 'List warranties, latest first',
    access: 'readWarranties',
    query: WarrantyQuery,
    response: pageOf(Warranty),
  },
  create: {
    method: 'POST',
    path: '/warranties',
    summary: "Register a warranty; a dealer adds the owner's name and mobile",
    access: 'registerWarranty',
    idempotent: true,
    body: WarrantyInput,
    response: WarrantyReceipt,
  },
} as const satisfies Endpoints;
