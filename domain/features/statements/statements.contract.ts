import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import {pageOf, pageQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {BulkPayment} from '../payouts';

/** Sums, including tax, of the month's approved invoices whose payer is head office. */
const totalsEntries = {
  ssId: v.string(),
  ssName: v.string(),
  billed: v.number(),
  paid: v.number(),
  owed: v.number(),
};

const MonthOwed = v.object({month: v.string(), owed: v.number()});

export const StationTotals = v.object({
  ...totalsEntries,
  branchName: v.string(),
  invoiceCount: v.number(),
});
export type StationTotals = v.InferOutput<typeof StationTotals>;

const StationTotalsPage = v.object({
  ...pageOf(StationTotals).entries,
  /** What all stations are still owed for the month before the requested one. */
  previousMonth: MonthOwed,
});
export type StationTotalsPage = v.InferOutput<typeof StationTotalsPage>;

export const StatementLine = v.object({
  invoiceId: v.string(),
  number: v.string(),
  serial: v.string(),
  issuedAt: v.string(),
  total: v.number(),
  paidOn: v.nullable(v.string()),
  reference: v.nullable(v.string()),
});
export type StatementLine = v.InferOutput<typeof StatementLine>;

export const Statement = v.object({
  ...pageOf(StatementLine).entries,
  ...totalsEntries,
  unpaidIds: v.array(v.string()),
  /** The station's other months that have unpaid invoices, newest first. */
  otherUnpaidMonths: v.array(MonthOwed),
});
export type Statement = v.InferOutput<typeof Statement>;

export const StatementQuery = v.object({
  ...pageQuery,
  ssId: v.optional(field.id),
});
export type StatementQuery = v.InferOutput<typeof StatementQuery>;

export const PaidInvoices = v.object({
  items: v.array(StatementLine),
  total: v.number(),
});
export type PaidInvoices = v.InferOutput<typeof PaidInvoices>;

const MonthParams = v.object({month: field.month});

export const statementEndpoints = {
  get: {
    method: 'GET',
    path: '/statements/:month',
    summary: 'Read your statement for a month; head office names the station',
    access: 'readInvoices',
    params: MonthParams,
    query: StatementQuery,
    response: Statement,
  },
  stations: {
    method: 'GET',
    path: '/statements/:month/stations',
    summary: 'List the stations that billed head office in a month',
    access: 'administer',
    params: MonthParams,
    query: v.object(searchQuery),
    response: StationTotalsPage,
  },
  pay: {
    method: 'POST',
    path: '/statements/pay',
    summary: "Record head office's payment of invoices, all or none",
    access: 'administer',
    body: BulkPayment,
    response: PaidInvoices,
  },
} as const satisfies Endpoints;
