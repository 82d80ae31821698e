import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';
import {SPARE_ORDER_STATUSES} from './spares.rules';

export const MAX_SPARE_QTY = 9999;
const MAX_SPARE_LINES = 100;

const Status = v.picklist(SPARE_ORDER_STATUSES);

/** The part's code, name and list price are those of the day of the order. */
const SpareOrderLine = v.object({
  partId: v.string(),
  qty: v.number(),
  code: v.string(),
  name: v.string(),
  price: v.number(),
});
export type SpareOrderLine = v.InferOutput<typeof SpareOrderLine>;

const SpareOrderStep = v.object({
  status: Status,
  at: v.string(),
  byName: v.string(),
});
export type SpareOrderStep = v.InferOutput<typeof SpareOrderStep>;

export const SpareOrder = v.object({
  id: v.string(),
  /** Such as SO-1042. */
  number: v.string(),
  ssId: v.string(),
  ssName: v.string(),
  ssMobile: v.string(),
  ssAddress: v.nullable(v.string()),
  complaintId: v.nullable(v.string()),
  complaintNumber: v.nullable(v.string()),
  lines: v.array(SpareOrderLine),
  total: v.number(),
  status: Status,
  /** The station's words. */
  note: v.nullable(v.string()),
  /** Head office's words. */
  remark: v.nullable(v.string()),
  docketNo: v.nullable(v.string()),
  carrier: v.nullable(v.string()),
  timeline: v.array(SpareOrderStep),
  createdAt: v.string(),
});
export type SpareOrder = v.InferOutput<typeof SpareOrder>;

const SpareLineInput = v.object({
  partId: field.id,
  qty: field.integer(1, MAX_SPARE_QTY),
});

function createLinesSchema<Input, Output>(
  line: v.GenericSchema<Input, Output>,
): v.GenericSchema<Input[], Output[]> {
  return v.pipe(
    v.array(line),
    v.minLength(1, packProblem('spare_order_empty')),
    v.maxLength(MAX_SPARE_LINES),
  );
}

export const SpareOrderInput = v.object({
  lines: createLinesSchema(SpareLineInput),
  complaintId: field.blankable(field.id),
  note: field.blankable(field.remark),
});
export type SpareOrderInput = v.InferOutput<typeof SpareOrderInput>;

/** The order form's values: `SpareOrderInput` plus the part details that the form displays. */
export const SpareOrderDraft = v.object({
  ...SpareOrderInput.entries,
  lines: createLinesSchema(
    v.object({...SpareOrderLine.entries, ...SpareLineInput.entries}),
  ),
});
export type SpareOrderDraft = v.InferInput<typeof SpareOrderDraft>;

export const SpareDispatch = v.object({
  docketNo: field.text(60),
  carrier: field.blankable(field.name),
});

const SpareOrdersQuery = v.object({
  ...searchQuery,
  status: v.optional(Status),
  /** Only the orders that head office has yet to decide, then those to dispatch; each oldest first. */
  waiting: v.optional(field.yesNo),
  ssId: v.optional(field.id),
  complaintId: v.optional(field.id),
});
export type SpareOrdersQuery = v.InferOutput<typeof SpareOrdersQuery>;

const step = {method: 'POST', params: IdParams, response: SpareOrder} as const;

export const spareOrderEndpoints = {
  list: {
    method: 'GET',
    path: '/spare-orders',
    summary: 'List spare orders, newest first; a station gets its own',
    access: 'readSpareOrders',
    query: SpareOrdersQuery,
    response: pageOf(SpareOrder),
  },
  get: {
    method: 'GET',
    path: '/spare-orders/:id',
    summary: 'Read a spare order',
    access: 'readSpareOrders',
    params: IdParams,
    response: SpareOrder,
  },
  create: {
    method: 'POST',
    path: '/spare-orders',
    summary: 'Order spare parts',
    access: 'orderSpares',
    idempotent: true,
    body: SpareOrderInput,
    response: SpareOrder,
  },
  approve: {
    ...step,
    path: '/spare-orders/:id/approve',
    summary: 'Approve a submitted order',
    access: 'approve',
    body: v.object({remark: field.blankable(field.remark)}),
  },
  reject: {
    ...step,
    path: '/spare-orders/:id/reject',
    summary: 'Reject a submitted order',
    access: 'approve',
    body: v.object({remark: field.remark}),
  },
  dispatch: {
    ...step,
    path: '/spare-orders/:id/dispatch',
    summary: 'Record that an approved order was sent',
    access: 'approve',
    body: SpareDispatch,
  },
  receive: {
    ...step,
    path: '/spare-orders/:id/receive',
    summary: 'Mark your dispatched order received',
    access: 'orderSpares',
  },
} as const satisfies Endpoints;
