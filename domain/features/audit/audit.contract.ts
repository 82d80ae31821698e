import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import {AUDIT_SUBJECTS} from './audit.terms';

const FieldChange = v.object({
  field: v.string(),
  from: v.nullable(v.string()),
  to: v.nullable(v.string()),
});
export type FieldChange = v.InferOutput<typeof FieldChange>;

const AuditEntry = v.object({
  id: v.number(),
  subject: v.picklist(AUDIT_SUBJECTS),
  /** The record's name at the time. */
  label: v.string(),
  created: v.boolean(),
  changes: v.array(FieldChange),
  actorId: v.string(),
  actorName: v.string(),
  at: v.string(),
});
export type AuditEntry = v.InferOutput<typeof AuditEntry>;

const AuditQuery = v.object({
  ...searchQuery,
  subject: v.optional(v.picklist(AUDIT_SUBJECTS)),
});
export type AuditQuery = v.InferOutput<typeof AuditQuery>;

export const auditEndpoints = {
  list: {
    method: 'GET',
    path: '/admin/change-log',
    summary: "List who changed what, newest first; search by the record's name",
    access: 'administer',
    query: AuditQuery,
    response: pageOf(AuditEntry),
  },
} as const satisfies Endpoints;
