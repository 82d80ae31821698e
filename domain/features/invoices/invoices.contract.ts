import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, periodQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {PAYERS, RevisionApproval, RevisionRejection} from '../jobs';
import {INVOICE_STATUSES} from './invoices.terms';

const InvoiceParty = v.object({
  name: v.string(),
  address: v.nullable(v.string()),
  gstin: v.nullable(v.string()),
});
export type InvoiceParty = v.InferOutput<typeof InvoiceParty>;

const InvoiceLine = v.object({
  kind: v.picklist(['part', 'labour']),
  description: v.string(),
  /** The HSN of a part, or the SAC of labour. */
  taxCode: v.string(),
  qty: v.number(),
  rate: v.number(),
  chargeable: v.boolean(),
  amount: v.number(),
});
export type InvoiceLine = v.InferOutput<typeof InvoiceLine>;

export const InvoiceRow = v.object({
  id: v.string(),
  jobCardId: v.string(),
  complaintId: v.string(),
  complaintNumber: v.string(),
  serial: v.string(),
  customerName: v.nullable(v.string()),
  ssId: v.string(),
  stationName: v.string(),
  /** Given at approval. */
  number: v.nullable(v.string()),
  status: v.picklist(INVOICE_STATUSES),
  revision: v.number(),
  payer: v.picklist(PAYERS),
  /** The taxable value: the approved total less the discount. */
  amount: v.number(),
  cgst: v.number(),
  sgst: v.number(),
  igst: v.number(),
  tax: v.number(),
  total: v.number(),
  approvedBy: v.nullable(v.string()),
  issuedAt: v.nullable(v.string()),
  createdAt: v.string(),
});
export type InvoiceRow = v.InferOutput<typeof InvoiceRow>;

export const Invoice = v.object({
  ...InvoiceRow.entries,
  /** Without a GSTIN, the station issues a plain invoice with no tax. */
  seller: InvoiceParty,
  buyer: InvoiceParty,
  placeOfSupply: v.nullable(v.string()),
  lines: v.array(InvoiceLine),
  estimateTotal: v.number(),
  discount: v.number(),
  cgstRate: v.number(),
  sgstRate: v.number(),
  igstRate: v.number(),
  hoRemark: v.nullable(v.string()),
});
export type Invoice = v.InferOutput<typeof Invoice>;

/** `from` and `to` apply to `issuedAt`, or to `createdAt` before approval. */
export const InvoiceQuery = v.object({
  ...searchQuery,
  ...periodQuery,
  status: v.optional(v.picklist(INVOICE_STATUSES)),
  ssId: v.optional(field.id),
  payer: v.optional(v.picklist(PAYERS)),
});
export type InvoiceQuery = v.InferOutput<typeof InvoiceQuery>;

const InvoiceInput = v.object({
  jobCardId: field.id,
  /** Before tax. Defaults to the approved total. */
  amount: v.optional(field.rupees),
});
export type InvoiceInput = v.InferOutput<typeof InvoiceInput>;

export const invoiceEndpoints = {
  list: {
    method: 'GET',
    path: '/invoices',
    summary: 'List invoices, newest first',
    access: 'readInvoices',
    query: InvoiceQuery,
    response: pageOf(InvoiceRow),
  },
  get: {
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Read an invoice',
    access: 'readComplaints',
    params: IdParams,
    response: Invoice,
  },
  create: {
    method: 'POST',
    path: '/invoices',
    summary: 'Draft the invoice of an approved job card',
    access: 'repair',
    body: InvoiceInput,
    response: Invoice,
  },
  update: {
    method: 'PATCH',
    path: '/invoices/:id',
    summary: 'Change the amount of an invoice that is a draft or was rejected',
    access: 'repair',
    params: IdParams,
    body: v.pick(InvoiceInput, ['amount']),
    response: Invoice,
  },
  submit: {
    method: 'POST',
    path: '/invoices/:id/submit',
    summary: 'Send an invoice to head office',
    access: 'repair',
    params: IdParams,
    response: Invoice,
  },
  approve: {
    method: 'POST',
    path: '/invoices/:id/approve',
    summary: 'Approve an invoice, which numbers it and closes its complaint',
    access: 'approve',
    params: IdParams,
    body: RevisionApproval,
    response: Invoice,
  },
  reject: {
    method: 'POST',
    path: '/invoices/:id/reject',
    summary: 'Send an invoice back to its station',
    access: 'approve',
    params: IdParams,
    body: RevisionRejection,
    response: Invoice,
  },
} as const satisfies Endpoints;
