import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, pageQuery} from '../../http/paging';
import * as field from '../../input/field';
import {EARNING_ROLES, MAX_POINTS, REWARD_EVENTS} from './rewards.terms';

export const RewardRule = v.object({
  id: v.string(),
  event: v.picklist(REWARD_EVENTS),
  role: v.picklist(EARNING_ROLES),
  /** Null for the general rule, which a category's own rule beats. */
  modelCategory: v.nullable(v.string()),
  points: v.number(),
  active: v.boolean(),
});
export type RewardRule = v.InferOutput<typeof RewardRule>;

export const RewardRuleInput = v.object({
  event: v.picklist(REWARD_EVENTS),
  role: v.picklist(EARNING_ROLES),
  modelCategory: field.blankable(field.name),
  points: field.integer(0, MAX_POINTS),
  active: v.optional(v.boolean()),
});
export type RewardRuleInput = v.InferOutput<typeof RewardRuleInput>;

export const rewardRuleEndpoints = {
  list: {
    method: 'GET',
    path: '/reward-rules',
    summary: 'List reward rules, active ones first',
    access: 'administer',
    query: v.object(pageQuery),
    response: pageOf(RewardRule),
  },
  get: {
    method: 'GET',
    path: '/reward-rules/:id',
    summary: 'Read a reward rule',
    access: 'administer',
    params: IdParams,
    response: RewardRule,
  },
  create: {
    method: 'POST',
    path: '/reward-rules',
    summary: 'Add a reward rule',
    access: 'administer',
    body: RewardRuleInput,
    response: RewardRule,
  },
  update: {
    method: 'PATCH',
    path: '/reward-rules/:id',
    summary: 'Change a reward rule; points already earned stay',
    access: 'administer',
    params: IdParams,
    body: v.partial(RewardRuleInput),
    response: RewardRule,
  },
} as const satisfies Endpoints;
