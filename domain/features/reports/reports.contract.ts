import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import {periodQuery} from '../../http/paging';
import * as field from '../../input/field';
import {COMPLAINT_STATUSES} from '../complaints';
import {FIGURE_NAMES} from './figures';

export const REPORT_NAMES = [
  'open-complaints',
  'stations',
  'batches',
  'models',
  'manufacture-months',
  'warranty-cost',
  'parts',
  'dealers',
  'amc',
  'points',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export const ReportParams = v.object({report: v.picklist(REPORT_NAMES)});

export const ReportQuery = v.object(periodQuery);
export type ReportQuery = v.InferOutput<typeof ReportQuery>;

export const CustomPeriod = v.object({from: field.day, to: field.day});

/** Null for an average or a rate whose denominator is 0. */
const FigureValues = v.record(v.picklist(FIGURE_NAMES), v.nullable(v.number()));
export type FigureValues = v.InferOutput<typeof FigureValues>;

const RateLevel = v.picklist(['high', 'normal', 'small_sample']);
export type RateLevel = v.InferOutput<typeof RateLevel>;

/** Has the fields that its report groups by. */
const ReportRow = v.object({
  /** The station, model, part or partner, with its `name` and its code or branch as `detail`. */
  id: v.optional(v.string()),
  name: v.optional(v.string()),
  detail: v.optional(v.string()),
  month: v.optional(v.string()),
  status: v.optional(v.picklist(COMPLAINT_STATUSES)),
  rateLevel: v.optional(RateLevel),
  values: FigureValues,
});
export type ReportRow = v.InferOutput<typeof ReportRow>;

export const Report = v.object({
  /** The server's day, from which the ages of complaints are counted. */
  today: v.string(),
  totals: FigureValues,
  rows: v.array(ReportRow),
});
export type Report = v.InferOutput<typeof Report>;

export const reportEndpoints = {
  get: {
    method: 'GET',
    path: '/reports/:report',
    summary: 'Get all rows and the totals of a report, for a period and branch',
    access: 'administer',
    params: ReportParams,
    query: ReportQuery,
    response: Report,
  },
} as const satisfies Endpoints;
