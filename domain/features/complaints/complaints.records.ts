import * as v from 'valibot';
import {Invoice} from '../invoices';
import {JobCard} from '../jobs';
import {
  COMPLAINT_STATUSES,
  COMPLAINT_STEPS,
  COVER_SOURCES,
  FAULT_CATEGORIES,
} from './complaints.terms';

export const ComplaintRow = v.object({
  id: v.string(),
  /** The display number, such as C-10482. */
  number: v.string(),
  serial: v.string(),
  modelName: v.string(),
  raisedBy: v.string(),
  customerName: v.nullable(v.string()),
  category: v.picklist(FAULT_CATEGORIES),
  description: v.string(),
  photoUrls: v.array(v.string()),
  contact: v.string(),
  status: v.picklist(COMPLAINT_STATUSES),
  /** Head office rejected the estimate or invoice, and waits for a new one. */
  needsRevision: v.boolean(),
  ssId: v.nullable(v.string()),
  stationName: v.nullable(v.string()),
  inWarranty: v.boolean(),
  overdue: v.boolean(),
  rating: v.nullable(v.number()),
  createdAt: v.string(),
  /** The time of its last step. */
  updatedAt: v.string(),
});
export type ComplaintRow = v.InferOutput<typeof ComplaintRow>;

export const WorkItem = v.object({
  ...ComplaintRow.entries,
  address: v.nullable(v.string()),
  /** The next deadline, for inspection or closing. Null once closed or cancelled. */
  dueAt: v.nullable(v.string()),
});
export type WorkItem = v.InferOutput<typeof WorkItem>;

const ComplaintEvent = v.object({
  status: v.picklist(COMPLAINT_STATUSES),
  step: v.picklist(COMPLAINT_STEPS),
  at: v.string(),
  actorName: v.string(),
  /** The station that an assignment chose. */
  stationName: v.nullable(v.string()),
  /** Null for roles other than `ho` and `ss`. */
  remark: v.nullable(v.string()),
});
export type ComplaintEvent = v.InferOutput<typeof ComplaintEvent>;

export const Complaint = v.object({
  ...WorkItem.entries,
  modelId: v.string(),
  stationMobile: v.nullable(v.string()),
  /** When it was written, which decides its cover. */
  raisedAt: v.string(),
  coveredBy: v.nullable(v.picklist(COVER_SOURCES)),
  coveredUntil: v.nullable(v.string()),
  timeline: v.array(ComplaintEvent),
  jobCard: v.nullable(JobCard),
  invoice: v.nullable(Invoice),
});
export type Complaint = v.InferOutput<typeof Complaint>;

export const StationOption = v.object({
  id: v.string(),
  name: v.string(),
  address: v.nullable(v.string()),
  branchName: v.string(),
  /** It belongs to the complaint's branch. */
  inBranch: v.boolean(),
  openJobCount: v.number(),
});
export type StationOption = v.InferOutput<typeof StationOption>;

export const OpenComplaintCheck = v.object({
  exists: v.boolean(),
  /** Null if there is none, or if the user may not see it. */
  complaint: v.nullable(v.object({id: v.string(), number: v.string()})),
});
export type OpenComplaintCheck = v.InferOutput<typeof OpenComplaintCheck>;
