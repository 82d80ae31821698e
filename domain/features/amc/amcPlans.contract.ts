import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, pageQuery} from '../../http/paging';
import * as field from '../../input/field';

export const AmcPlan = v.object({
  id: v.string(),
  name: v.string(),
  months: v.number(),
  price: v.number(),
  payoutPct: v.number(),
  active: v.boolean(),
});
export type AmcPlan = v.InferOutput<typeof AmcPlan>;

export const AmcPlanInput = v.object({
  name: field.name,
  months: field.integer(1, 120),
  price: field.rupees,
  payoutPct: field.percent,
  active: v.optional(v.boolean()),
});
export type AmcPlanInput = v.InferOutput<typeof AmcPlanInput>;

export const amcPlanEndpoints = {
  list: {
    method: 'GET',
    path: '/amc-plans',
    summary: 'List the plans on sale; head office also gets the others',
    access: 'readAmc',
    query: v.object(pageQuery),
    response: pageOf(AmcPlan),
  },
  get: {
    method: 'GET',
    path: '/amc-plans/:id',
    summary: 'Read a plan',
    access: 'administer',
    params: IdParams,
    response: AmcPlan,
  },
  create: {
    method: 'POST',
    path: '/amc-plans',
    summary: 'Add a plan',
    access: 'administer',
    body: AmcPlanInput,
    response: AmcPlan,
  },
  update: {
    method: 'PATCH',
    path: '/amc-plans/:id',
    summary: 'Change a plan; contracts already sold keep their terms',
    access: 'administer',
    params: IdParams,
    body: v.partial(AmcPlanInput),
    response: AmcPlan,
  },
} as const satisfies Endpoints;
