import * as v from 'valibot';
import {ROLES} from '../../access/roles';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {FLAG_REASONS, FLAGGED_RECORDS} from './flags.terms';

export const Flag = v.object({
  id: v.string(),
  serial: v.string(),
  recordKind: v.picklist(FLAGGED_RECORDS),
  recordId: v.string(),
  reason: v.picklist(FLAG_REASONS),
  enteredByName: v.string(),
  enteredByRole: v.picklist(ROLES),
  enteredByMobile: v.string(),
  createdAt: v.string(),
  clearedAt: v.nullable(v.string()),
  note: v.nullable(v.string()),
});
export type Flag = v.InferOutput<typeof Flag>;

export const FlagClearing = v.object({note: field.blankable(field.remark)});
export type FlagClearing = v.InferOutput<typeof FlagClearing>;

export const flagEndpoints = {
  list: {
    method: 'GET',
    path: '/flags',
    summary: 'List the records that wait to be checked, oldest first',
    access: 'approve',
    query: v.object(searchQuery),
    response: pageOf(Flag),
  },
  clear: {
    method: 'POST',
    path: '/flags/:id/clear',
    summary: 'Mark a flagged record as checked',
    access: 'approve',
    params: IdParams,
    body: FlagClearing,
    response: Flag,
  },
} as const satisfies Endpoints;
