import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';
import {cleanCode} from '../../values/typed';

const MAX_SERIALS_AT_ONCE = 5000;

const SerialList = v.pipe(
  v.array(field.serial),
  v.minLength(1),
  v.maxLength(MAX_SERIALS_AT_ONCE),
);

/** Splits pasted `text` at line breaks, commas, semicolons and tabs. */
export function splitSerialLines(text: string): string[] {
  return text
    .split(/[\r\n\t,;]/)
    .map(cleanCode)
    .filter(Boolean);
}

export const SerialLines = v.pipe(
  v.string(),
  v.transform(splitSerialLines),
  v.minLength(1, packProblem('required')),
  v.maxLength(MAX_SERIALS_AT_ONCE),
  v.check(serials => v.is(SerialList, serials), packProblem('invalid_serial')),
);

export const DispatchInput = v.object({
  serials: SerialList,
  /** Null takes the pumps back to the factory. */
  dealerId: v.nullable(field.id),
  reason: field.remark,
});
export type DispatchInput = v.InferOutput<typeof DispatchInput>;

export const StockCounts = v.object({
  toReceive: v.number(),
  inStock: v.number(),
});
export type StockCounts = v.InferOutput<typeof StockCounts>;

/** Pumps that were already where they should be are not counted. */
export const StockMoved = v.object({count: v.number()});
export type StockMoved = v.InferOutput<typeof StockMoved>;

export const stockEndpoints = {
  counts: {
    method: 'GET',
    path: '/stock',
    summary: "Count your stock, or your dealer's",
    access: 'readStock',
    response: StockCounts,
  },
  receive: {
    method: 'POST',
    path: '/serials/receive',
    summary: 'Mark pumps that were sent to you as received',
    access: 'receiveStock',
    body: v.object({serials: SerialList}),
    response: StockMoved,
  },
  receiveAll: {
    method: 'POST',
    path: '/serials/receive-all',
    summary: 'Mark every pump that was sent to you as received',
    access: 'receiveStock',
    response: StockMoved,
  },
  dispatch: {
    method: 'POST',
    path: '/serials/dispatch',
    summary: 'Send unsold pumps to a dealer, or take them back',
    access: 'administer',
    body: DispatchInput,
    response: StockMoved,
  },
} as const satisfies Endpoints;
