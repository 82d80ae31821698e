import * as v from 'valibot';
import {IdParams, SerialParams, type Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {Pump} from '../pumps';
import {Sale, SaleDetails, SaleInput} from '../sales';
import {OwnerInput, Warranty} from '../warranty';

export const CorrectionReason = v.object({reason: field.remark});
const {reason} = CorrectionReason.entries;

export const SaleEdit = v.object({...v.partial(SaleDetails).entries, reason});
export type SaleEdit = v.InferOutput<typeof SaleEdit>;

export const MissedSale = v.object({
  sellerId: field.id,
  ...v.omit(SaleInput, ['serial', 'warranty']).entries,
  reason,
});
export type MissedSale = v.InferOutput<typeof MissedSale>;

export const WarrantyChange = v.object({
  startDate: v.optional(field.day),
  /** Left out, it follows a new start date. */
  endDate: v.optional(field.day),
  location: v.optional(field.address),
  reason,
});
export type WarrantyChange = v.InferOutput<typeof WarrantyChange>;

export const WarrantyTransfer = v.object({
  ...OwnerInput.entries,
  location: field.address,
  reason,
});
export type WarrantyTransfer = v.InferOutput<typeof WarrantyTransfer>;

export const PumpReplacement = v.object({newSerial: field.serial, reason});
export type PumpReplacement = v.InferOutput<typeof PumpReplacement>;

export const correctionEndpoints = {
  addSale: {
    method: 'POST',
    path: '/serials/:serial/sale',
    summary: 'Add the sale of a pump that its owner registered first',
    access: 'administer',
    params: SerialParams,
    body: MissedSale,
    response: Sale,
  },
  editSale: {
    method: 'PATCH',
    path: '/sales/:id',
    summary: "Correct a sale's details",
    access: 'administer',
    params: IdParams,
    body: SaleEdit,
    response: Sale,
  },
  reverseSale: {
    method: 'POST',
    path: '/sales/:id/reverse',
    summary: 'Return the pump to stock, void its warranty and undo the points',
    access: 'administer',
    params: IdParams,
    body: CorrectionReason,
    response: Sale,
  },
  changeWarranty: {
    method: 'PATCH',
    path: '/warranties/:id',
    summary: "Correct a warranty's dates or location",
    access: 'administer',
    params: IdParams,
    body: WarrantyChange,
    response: Warranty,
  },
  voidWarranty: {
    method: 'POST',
    path: '/warranties/:id/void',
    summary: 'Void a warranty, free its serial and undo its points',
    access: 'administer',
    params: IdParams,
    body: CorrectionReason,
    response: Warranty,
  },
  transferWarranty: {
    method: 'POST',
    path: '/warranties/:id/transfer',
    summary: 'Give the remaining warranty to a new owner, as a new record',
    access: 'administer',
    params: IdParams,
    body: WarrantyTransfer,
    response: Warranty,
  },
  replacePump: {
    method: 'POST',
    path: '/serials/:serial/replace',
    summary: 'Move the remaining warranty and AMC to a new pump',
    access: 'administer',
    params: SerialParams,
    body: PumpReplacement,
    response: Pump,
  },
} as const satisfies Endpoints;
