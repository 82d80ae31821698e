import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import {ComplaintQuery} from '../complaints';
import {InvoiceQuery} from '../invoices';
import {PayoutQuery} from '../payouts';
import {PumpQuery} from '../pumps';
import {ReportParams, ReportQuery} from '../reports';
import {LedgerQuery} from '../rewards';
import {SaleQuery} from '../sales';
import {WarrantyQuery} from '../warranty';

export const MAX_EXPORT_ROWS = 100_000;

const PAGING_KEYS = ['page', 'size'] as const;
const DOWNLOAD = {
  method: 'GET',
  access: 'administer',
  response: 'file',
} as const;

/** Each export takes the filters of its list or report. */
export const exportEndpoints = {
  serials: {
    ...DOWNLOAD,
    path: '/exports/serials',
    summary: 'Export serials as XLSX',
    query: v.omit(PumpQuery, PAGING_KEYS),
  },
  sales: {
    ...DOWNLOAD,
    path: '/exports/sales',
    summary: 'Export sales as XLSX',
    query: v.omit(SaleQuery, PAGING_KEYS),
  },
  warranties: {
    ...DOWNLOAD,
    path: '/exports/warranties',
    summary: 'Export warranties as XLSX',
    query: v.omit(WarrantyQuery, PAGING_KEYS),
  },
  complaints: {
    ...DOWNLOAD,
    path: '/exports/complaints',
    summary: 'Export complaints as XLSX',
    query: v.omit(ComplaintQuery, PAGING_KEYS),
  },
  invoices: {
    ...DOWNLOAD,
    path: '/exports/invoices',
    summary: 'Export invoices with their tax columns as XLSX',
    query: v.omit(InvoiceQuery, PAGING_KEYS),
  },
  payouts: {
    ...DOWNLOAD,
    path: '/exports/payouts',
    summary: 'Export payouts as XLSX',
    query: v.omit(PayoutQuery, PAGING_KEYS),
  },
  ledger: {
    ...DOWNLOAD,
    path: '/exports/ledger',
    summary: 'Export reward ledger entries as XLSX',
    query: v.omit(LedgerQuery, PAGING_KEYS),
  },
  report: {
    ...DOWNLOAD,
    path: '/exports/reports/:report',
    summary: 'Export a report as XLSX',
    params: ReportParams,
    query: ReportQuery,
  },
} as const satisfies Endpoints;
