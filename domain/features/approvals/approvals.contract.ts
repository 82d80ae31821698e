import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import {Complaint, ComplaintRow, FAULT_CATEGORIES} from '../complaints';
import {FLAG_REASONS} from '../flags';

/** The queues whose records are complaints. */
const COMPLAINT_QUEUES = ['estimates', 'assign', 'invoices'] as const;
export type ComplaintQueue = (typeof COMPLAINT_QUEUES)[number];

export const APPROVAL_QUEUES = [
  ...COMPLAINT_QUEUES,
  'spares',
  'redemptions',
  'flags',
] as const;
export type ApprovalQueue = (typeof APPROVAL_QUEUES)[number];

export const ApprovalCounts = v.object(
  v.entriesFromList(APPROVAL_QUEUES, v.number()),
);
export type ApprovalCounts = v.InferOutput<typeof ApprovalCounts>;

const QueuedComplaint = v.object({
  ...ComplaintRow.entries,
  /** The invoice total if an invoice exists, else the estimate total, else null. */
  total: v.nullable(v.number()),
});
export type QueuedComplaint = v.InferOutput<typeof QueuedComplaint>;

const ComplaintQueueQuery = v.object({
  ...searchQuery,
  queue: v.picklist(COMPLAINT_QUEUES),
});
export type ComplaintQueueQuery = v.InferOutput<typeof ComplaintQueueQuery>;

const EarlierRepair = v.object({
  id: v.string(),
  number: v.string(),
  category: v.picklist(FAULT_CATEGORIES),
  stationName: v.string(),
  closedAt: v.string(),
  total: v.number(),
  lines: v.array(
    v.object({partId: v.nullable(v.string()), description: v.string()}),
  ),
});
export type EarlierRepair = v.InferOutput<typeof EarlierRepair>;

const ComplaintReview = v.object({
  ...Complaint.entries,
  /** The pump's closed complaints, newest first. */
  earlierRepairs: v.array(EarlierRepair),
  /** Parts on the job card that the catalog lists only for other models. */
  incompatiblePartIds: v.array(v.string()),
  /** The reasons of the pump's open flags. */
  flagReasons: v.array(v.picklist(FLAG_REASONS)),
});
export type ComplaintReview = v.InferOutput<typeof ComplaintReview>;

export const approvalEndpoints = {
  getCounts: {
    method: 'GET',
    path: '/approvals/counts',
    summary: 'Count the records in each approval queue',
    access: 'approve',
    response: ApprovalCounts,
  },
  listComplaints: {
    method: 'GET',
    path: '/approvals/complaints',
    summary: 'List the complaints in one approval queue, oldest first',
    access: 'approve',
    query: ComplaintQueueQuery,
    response: pageOf(QueuedComplaint),
  },
  getReview: {
    method: 'GET',
    path: '/complaints/:id/review',
    summary: "Read a complaint with its pump's earlier repairs and flags",
    access: 'approve',
    params: IdParams,
    response: ComplaintReview,
  },
} as const satisfies Endpoints;
