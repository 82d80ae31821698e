import * as v from 'valibot';
import {SerialParams, type Endpoints} from '../../http/endpoint';
import {pageOf, pageQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {
  COMPLAINT_STATUSES,
  FAULT_CATEGORIES,
} from '../complaints/complaints.terms';
import {
  CORRECTED_FIELDS,
  PUMP_EVENTS,
  SERIAL_STATUSES,
  WHEREABOUTS,
} from './pumps.terms';

/** A pump's owner or, until it is registered, its buyer. */
export const Holder = v.object({name: v.string(), mobile: v.string()});
export type Holder = v.InferOutput<typeof Holder>;

const cover = {
  id: v.string(),
  startDate: v.string(),
  endDate: v.string(),
  status: v.picklist(['active', 'expired']),
};

/** Whatever the reader may not see is null. */
export const Pump = v.object({
  serial: v.string(),
  status: v.picklist(SERIAL_STATUSES),
  whereabouts: v.picklist(WHEREABOUTS),
  mfgDate: v.string(),
  modelId: v.string(),
  model: v.object({
    id: v.string(),
    code: v.string(),
    name: v.string(),
    hp: v.number(),
    stage: v.number(),
    phase: v.number(),
    category: v.string(),
    warrantyMonths: v.number(),
  }),
  dealerId: v.nullable(v.string()),
  dealerName: v.nullable(v.string()),
  soldBy: v.nullable(v.string()),
  saleDate: v.nullable(v.string()),
  customerId: v.nullable(v.string()),
  replacedBy: v.nullable(v.string()),
  replacementFor: v.nullable(v.string()),
  holder: v.nullable(Holder),
  /** The holder's mobile is whole, so a form may be filled from it. */
  holderShown: v.boolean(),
  sale: v.nullable(
    v.object({
      id: v.string(),
      customerName: v.string(),
      customerMobile: v.string(),
      saleDate: v.string(),
      invoiceNo: v.string(),
    }),
  ),
  warranty: v.nullable(
    v.object({
      ...cover,
      location: v.nullable(v.string()),
      billPhotoUrl: v.nullable(v.string()),
    }),
  ),
  amc: v.nullable(
    v.object({
      ...cover,
      planName: v.string(),
      /** The reader may see the contract's customer, whom its certificate names. */
      canReadCertificate: v.boolean(),
    }),
  ),
});
export type Pump = v.InferOutput<typeof Pump>;

export const PumpQuery = v.object({
  ...searchQuery,
  status: v.optional(v.picklist(['in_stock', ...WHEREABOUTS])),
  dealerId: v.optional(field.id),
  modelId: v.optional(field.id),
});
export type PumpQuery = v.InferOutput<typeof PumpQuery>;

export const PumpHistoryEntry = v.object({
  id: v.string(),
  kind: v.picklist([...PUMP_EVENTS, 'complaint']),
  at: v.string(),
  actorName: v.nullable(v.string()),
  /** The dealer, AMC plan, station or other serial that the entry refers to. */
  subject: v.nullable(v.string()),
  reason: v.nullable(v.string()),
  changes: v.array(
    v.object({
      field: v.picklist(CORRECTED_FIELDS),
      from: v.string(),
      to: v.string(),
    }),
  ),
  complaint: v.nullable(
    v.object({
      id: v.string(),
      number: v.string(),
      category: v.picklist(FAULT_CATEGORIES),
      status: v.picklist(COMPLAINT_STATUSES),
      timeline: v.array(
        v.object({status: v.picklist(COMPLAINT_STATUSES), at: v.string()}),
      ),
    }),
  ),
});
export type PumpHistoryEntry = v.InferOutput<typeof PumpHistoryEntry>;

export const pumpEndpoints = {
  list: {
    method: 'GET',
    path: '/serials',
    summary: 'List your pumps or stock; head office lists all',
    access: 'listPumps',
    query: PumpQuery,
    response: pageOf(Pump),
  },
  get: {
    method: 'GET',
    path: '/serials/:serial',
    summary: 'Look up a pump',
    access: 'signedIn',
    params: SerialParams,
    response: Pump,
  },
  history: {
    method: 'GET',
    path: '/serials/:serial/history',
    summary: "The steps of a pump's life that you may see, oldest first",
    access: 'signedIn',
    params: SerialParams,
    query: v.object(pageQuery),
    response: pageOf(PumpHistoryEntry),
  },
} as const satisfies Endpoints;
