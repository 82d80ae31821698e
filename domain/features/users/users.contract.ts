import * as v from 'valibot';
import {ROLES} from '../../access/roles';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';
import {LANGUAGES} from '../../values/language';
import {TypedLoginId} from '../auth';
import {NewPassword, Profile} from '../profile';

export const User = v.object({
  ...v.omit(Profile, ['branch']).entries,
  /** Null for a customer whom a dealer entered, until head office issues a login. */
  loginId: v.nullable(v.string()),
  branchName: v.string(),
  dealerName: v.nullable(v.string()),
});
export type User = v.InferOutput<typeof User>;

const NewLoginId = v.pipe(
  TypedLoginId,
  v.regex(/^[a-z0-9][a-z0-9._@+/-]*$/, packProblem('invalid_login_id')),
);

export const UserInput = v.object({
  role: v.picklist(ROLES),
  name: field.name,
  mobile: field.mobile,
  branchId: field.id,
  loginId: NewLoginId,
  password: NewPassword,
  language: v.optional(v.picklist(LANGUAGES)),
  active: v.optional(v.boolean()),
  email: field.blankable(field.email),
  gstin: field.blankable(field.gstin),
  address: field.blankable(field.address),
  dealerId: field.blankable(field.id),
});
export type UserInput = v.InferOutput<typeof UserInput>;

export const UserChanges = v.partial(UserInput);
export type UserChanges = v.InferOutput<typeof UserChanges>;

/** The fields of the edit form; the others have their own actions. */
export const UserDetails = v.omit(UserChanges, ['role', 'password', 'active']);
export type UserDetails = v.InferOutput<typeof UserDetails>;

const UserQuery = v.object({
  ...searchQuery,
  role: v.optional(v.picklist(ROLES)),
  branchId: v.optional(field.id),
  active: v.optional(field.yesNo),
});
export type UserQuery = v.InferOutput<typeof UserQuery>;

export const userEndpoints = {
  list: {
    method: 'GET',
    path: '/admin/users',
    summary: 'List users by name; search by name, login ID or mobile',
    access: 'administer',
    query: UserQuery,
    response: pageOf(User),
  },
  get: {
    method: 'GET',
    path: '/admin/users/:id',
    summary: 'Read a user',
    access: 'administer',
    params: IdParams,
    response: User,
  },
  create: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Issue a login; a customer known by this mobile keeps their pumps',
    access: 'administer',
    body: UserInput,
    response: User,
  },
  update: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Change or deactivate a user, or reset their password',
    access: 'administer',
    params: IdParams,
    body: UserChanges,
    response: User,
  },
  suggestPassword: {
    method: 'GET',
    path: '/admin/password-suggestion',
    summary: 'Generate a random password to issue; nothing is stored',
    access: 'administer',
    response: v.object({password: v.string()}),
  },
} as const satisfies Endpoints;
