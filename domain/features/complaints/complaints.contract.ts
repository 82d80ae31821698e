import * as v from 'valibot';
import {IdParams, SerialParams, type Endpoints} from '../../http/endpoint';
import {pageOf, periodQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {createPhotoListSchema} from '../media';
import {
  Complaint,
  ComplaintRow,
  OpenComplaintCheck,
  StationOption,
  WorkItem,
} from './complaints.records';
import {
  COMPLAINT_STATUSES,
  FAULT_CATEGORIES,
  MAX_COMPLAINT_PHOTOS,
  NEXT_ACTORS,
} from './complaints.terms';

export const ComplaintInput = v.object({
  serial: field.serial,
  category: v.picklist(FAULT_CATEGORIES),
  description: field.text(1000),
  contact: field.mobile,
  address: field.blankable(field.address),
  /** For a pump whose owner and buyer are not on record. */
  customerName: field.blankable(field.name),
  photoUrls: createPhotoListSchema(MAX_COMPLAINT_PHOTOS),
  /** The time at which a queued complaint was written on the device. */
  raisedAt: field.blankable(field.instant),
});
export type ComplaintInput = v.InferOutput<typeof ComplaintInput>;

/** `unfinished` matches every status except closed and cancelled. */
export const COMPLAINT_FILTERS = ['unfinished', ...COMPLAINT_STATUSES] as const;

/** Sets of complaints that reports count and that no single status describes. */
export const COMPLAINT_SUBSETS = [
  'not_cancelled',
  'with_station',
  'with_rating',
  'with_parts',
] as const;

export const ComplaintQuery = v.object({
  ...searchQuery,
  ...periodQuery,
  status: v.optional(v.picklist(COMPLAINT_FILTERS)),
  serial: v.optional(field.serial),
  ssId: v.optional(field.id),
  modelId: v.optional(field.id),
  mfgMonth: v.optional(field.month),
  /** Repairs whose approved estimate holds this part. */
  partId: v.optional(field.id),
  overdue: v.optional(field.yesNo),
  subset: v.optional(v.picklist(COMPLAINT_SUBSETS)),
});
export type ComplaintQuery = v.InferOutput<typeof ComplaintQuery>;

const WorkQuery = v.object({
  ...searchQuery,
  nextActor: v.optional(v.picklist(NEXT_ACTORS)),
});
export type WorkQuery = v.InferOutput<typeof WorkQuery>;

const Assignment = v.object({
  ssId: field.id,
  /** If given, the request fails unless the complaint's current `ssId` equals it. */
  expectedSsId: field.blankable(field.id),
});
export type Assignment = v.InferOutput<typeof Assignment>;

export const MAX_RATING = 5;

export const complaintEndpoints = {
  list: {
    method: 'GET',
    path: '/complaints',
    summary: 'List your complaints, newest first',
    access: 'readComplaints',
    query: ComplaintQuery,
    response: pageOf(ComplaintRow),
  },
  get: {
    method: 'GET',
    path: '/complaints/:id',
    summary: 'Read a complaint with its timeline, job card and invoice',
    access: 'readComplaints',
    params: IdParams,
    response: Complaint,
  },
  create: {
    method: 'POST',
    path: '/complaints',
    summary: 'Raise a complaint',
    access: 'raiseComplaint',
    body: ComplaintInput,
    idempotent: true,
    response: Complaint,
  },
  findOpen: {
    method: 'GET',
    path: '/serials/:serial/open-complaint',
    summary:
      'Check whether a pump has an open complaint; identifies it if you may see it',
    access: 'raiseComplaint',
    params: SerialParams,
    response: OpenComplaintCheck,
  },
  listWorkQueue: {
    method: 'GET',
    path: '/work-queue',
    summary:
      'List your unfinished jobs: those awaiting you first, then by due time',
    access: 'repair',
    query: WorkQuery,
    response: v.object({
      ...pageOf(WorkItem).entries,
      counts: v.object({station: v.number(), ho: v.number()}),
    }),
  },
  listStations: {
    method: 'GET',
    path: '/complaints/:id/stations',
    summary:
      'List stations for a complaint: its branch first, then the least busy',
    access: 'approve',
    params: IdParams,
    query: v.object(searchQuery),
    response: pageOf(StationOption),
  },
  assign: {
    method: 'POST',
    path: '/complaints/:id/assign',
    summary: 'Assign a complaint, or move it to another station',
    access: 'approve',
    params: IdParams,
    body: Assignment,
    response: Complaint,
  },
  accept: {
    method: 'POST',
    path: '/complaints/:id/accept',
    summary: 'Accept a complaint that is assigned to you',
    access: 'repair',
    params: IdParams,
    response: Complaint,
  },
  cancel: {
    method: 'POST',
    path: '/complaints/:id/cancel',
    summary: 'Cancel a complaint that is still open',
    access: 'readComplaints',
    params: IdParams,
    response: Complaint,
  },
  rate: {
    method: 'POST',
    path: '/complaints/:id/rate',
    summary: 'Rate a closed repair',
    access: 'ownPumps',
    params: IdParams,
    body: v.object({rating: field.integer(1, MAX_RATING)}),
    response: Complaint,
  },
} as const satisfies Endpoints;
