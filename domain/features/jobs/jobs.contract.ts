import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {createPhotoListSchema} from '../media';
import {
  JOB_STATUSES,
  MAX_JOB_LINES,
  MAX_JOB_PHOTOS,
  PAYERS,
} from './jobs.terms';

const JobLine = v.object({
  partId: v.nullable(v.string()),
  partCode: v.nullable(v.string()),
  description: v.string(),
  qty: v.number(),
  rate: v.number(),
  /** The catalog's price when the job card was saved. */
  listPrice: v.nullable(v.number()),
  chargeable: v.boolean(),
});
export type JobLine = v.InferOutput<typeof JobLine>;

export const JobCard = v.object({
  id: v.string(),
  complaintId: v.string(),
  ssId: v.string(),
  notes: v.string(),
  photoUrls: v.array(v.string()),
  lines: v.array(JobLine),
  labour: v.number(),
  /** Before tax. */
  total: v.number(),
  status: v.picklist(JOB_STATUSES),
  revision: v.number(),
  payer: v.picklist(PAYERS),
  hoRemark: v.nullable(v.string()),
  submittedAt: v.nullable(v.string()),
  decidedAt: v.nullable(v.string()),
});
export type JobCard = v.InferOutput<typeof JobCard>;

export const JobLineInput = v.object({
  partId: field.blankable(field.id),
  description: field.text(200),
  qty: field.integer(1, 9999),
  rate: field.rupees,
  /** Defaults to false for a covered complaint, and to true otherwise. */
  chargeable: v.optional(v.boolean()),
});
export type JobLineInput = v.InferOutput<typeof JobLineInput>;

export const JobCardInput = v.object({
  notes: field.text(2000),
  lines: v.pipe(v.array(JobLineInput), v.maxLength(MAX_JOB_LINES)),
  labour: field.rupees,
  photoUrls: createPhotoListSchema(MAX_JOB_PHOTOS),
});
export type JobCardInput = v.InferOutput<typeof JobCardInput>;

/** A decision names the revision that was on screen. */
export const RevisionApproval = v.object({
  revision: field.integer(0, 1_000_000),
  remark: field.blankable(field.remark),
});
export type RevisionApproval = v.InferOutput<typeof RevisionApproval>;

export const RevisionRejection = v.object({
  ...RevisionApproval.entries,
  remark: field.remark,
});

const EstimateApproval = v.object({
  ...RevisionApproval.entries,
  payer: v.optional(v.picklist(PAYERS)),
});
export type EstimateApproval = v.InferOutput<typeof EstimateApproval>;

export const jobEndpoints = {
  get: {
    method: 'GET',
    path: '/job-cards/:id',
    summary: 'Read a job card',
    access: 'readComplaints',
    params: IdParams,
    response: JobCard,
  },
  create: {
    method: 'POST',
    path: '/job-cards',
    summary:
      "Write a complaint's job card, in place of its draft if it has one",
    access: 'repair',
    body: v.object({complaintId: field.id, ...JobCardInput.entries}),
    response: JobCard,
  },
  update: {
    method: 'PUT',
    path: '/job-cards/:id',
    summary: 'Rewrite a job card that is a draft or was rejected',
    access: 'repair',
    params: IdParams,
    body: JobCardInput,
    response: JobCard,
  },
  submit: {
    method: 'POST',
    path: '/job-cards/:id/submit',
    summary: 'Send a job card to head office as an estimate',
    access: 'repair',
    params: IdParams,
    response: JobCard,
  },
  approve: {
    method: 'POST',
    path: '/job-cards/:id/approve',
    summary: 'Approve an estimate, which starts the repair',
    access: 'approve',
    params: IdParams,
    body: EstimateApproval,
    response: JobCard,
  },
  reject: {
    method: 'POST',
    path: '/job-cards/:id/reject',
    summary: 'Send an estimate back to its station',
    access: 'approve',
    params: IdParams,
    body: RevisionRejection,
    response: JobCard,
  },
} as const satisfies Endpoints;
