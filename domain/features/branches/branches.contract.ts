import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import * as field from '../../input/field';

export const Branch = v.object({
  id: v.string(),
  name: v.string(),
  phone: v.string(),
  address: v.string(),
});
export type Branch = v.InferOutput<typeof Branch>;

export const BranchInput = v.object({
  name: field.name,
  phone: field.phone,
  address: field.address,
});
export type BranchInput = v.InferOutput<typeof BranchInput>;

export const branchEndpoints = {
  list: {
    method: 'GET',
    path: '/admin/branches',
    summary: 'List branches by name',
    access: 'administer',
    query: v.object(searchQuery),
    response: pageOf(Branch),
  },
  get: {
    method: 'GET',
    path: '/admin/branches/:id',
    summary: 'Read a branch',
    access: 'administer',
    params: IdParams,
    response: Branch,
  },
  create: {
    method: 'POST',
    path: '/admin/branches',
    summary: 'Add a branch',
    access: 'administer',
    body: BranchInput,
    response: Branch,
  },
  update: {
    method: 'PATCH',
    path: '/admin/branches/:id',
    summary: 'Change a branch',
    access: 'administer',
    params: IdParams,
    body: v.partial(BranchInput),
    response: Branch,
  },
} as const satisfies Endpoints;
