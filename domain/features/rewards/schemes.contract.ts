import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {EARNING_ROLES, MAX_POINTS, REWARD_EVENTS} from './rewards.terms';

/** A dated bonus, earned on top of the rule's points. */
export const Scheme = v.object({
  id: v.string(),
  name: v.string(),
  event: v.picklist(REWARD_EVENTS),
  /** Null for dealers and mechanics alike. */
  role: v.nullable(v.picklist(EARNING_ROLES)),
  modelCategory: v.nullable(v.string()),
  points: v.number(),
  startDate: v.string(),
  endDate: v.string(),
  active: v.boolean(),
});
export type Scheme = v.InferOutput<typeof Scheme>;

export const SchemeInput = v.object({
  name: field.name,
  event: v.picklist(REWARD_EVENTS),
  role: field.blankable(v.picklist(EARNING_ROLES)),
  modelCategory: field.blankable(field.name),
  points: field.integer(1, MAX_POINTS),
  startDate: field.day,
  endDate: field.day,
  active: v.optional(v.boolean()),
});
export type SchemeInput = v.InferOutput<typeof SchemeInput>;

export const schemeEndpoints = {
  list: {
    method: 'GET',
    path: '/reward-schemes',
    summary: 'List schemes, the last to end first',
    access: 'administer',
    query: v.object(searchQuery),
    response: pageOf(Scheme),
  },
  get: {
    method: 'GET',
    path: '/reward-schemes/:id',
    summary: 'Read a scheme',
    access: 'administer',
    params: IdParams,
    response: Scheme,
  },
  create: {
    method: 'POST',
    path: '/reward-schemes',
    summary: 'Add a scheme',
    access: 'administer',
    body: SchemeInput,
    response: Scheme,
  },
  update: {
    method: 'PATCH',
    path: '/reward-schemes/:id',
    summary: 'Change a scheme; points already earned stay',
    access: 'administer',
    params: IdParams,
    body: v.partial(SchemeInput),
    response: Scheme,
  },
} as const satisfies Endpoints;
