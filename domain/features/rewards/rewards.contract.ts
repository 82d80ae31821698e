import * as v from 'valibot';
import {ROLES} from '../../access/roles';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, pageQuery, periodQuery, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';
import {RewardRule} from './rewardRules.contract';
import {
  ADJUSTMENT_CAUSES,
  EARNING_ROLES,
  MAX_POINTS,
  REDEMPTION_STATUSES,
  REWARD_REASONS,
} from './rewards.terms';
import {Scheme} from './schemes.contract';

export const RewardEntry = v.object({
  id: v.string(),
  userId: v.string(),
  userName: v.string(),
  points: v.number(),
  reason: v.picklist(REWARD_REASONS),
  cause: v.nullable(v.picklist(ADJUSTMENT_CAUSES)),
  /** The sale, warranty or redemption; a manual adjustment names itself. */
  refId: v.string(),
  scheme: v.nullable(v.string()),
  serial: v.nullable(v.string()),
  note: v.nullable(v.string()),
  createdAt: v.string(),
});
export type RewardEntry = v.InferOutput<typeof RewardEntry>;

/** `earned` is every entry except redemptions, so it is net of reversals and adjustments. */
const LEDGER_SUBSETS = ['earned', 'redeemed'] as const;

export const LedgerQuery = v.object({
  ...pageQuery,
  ...periodQuery,
  userId: v.optional(field.id),
  /** A scheme's name. */
  scheme: field.blankable(field.name),
  month: field.blankable(field.month),
  subset: v.optional(v.picklist(LEDGER_SUBSETS)),
});
export type LedgerQuery = v.InferOutput<typeof LedgerQuery>;

export const PartnerBalance = v.object({
  userId: v.string(),
  name: v.string(),
  mobile: v.string(),
  role: v.picklist(ROLES),
  branchName: v.string(),
  balance: v.number(),
});
export type PartnerBalance = v.InferOutput<typeof PartnerBalance>;

export const BalanceQuery = v.object({
  ...searchQuery,
  role: v.optional(v.picklist(EARNING_ROLES)),
  branchId: v.optional(field.id),
});
export type BalanceQuery = v.InferOutput<typeof BalanceQuery>;

export const RewardSummary = v.object({
  ...PartnerBalance.entries,
  flagged: v.number(),
  requested: v.number(),
  /** This month's entries, redemptions aside. */
  thisMonth: v.number(),
  /** The months and schemes that the ledger holds, for its filters. */
  months: v.array(v.string()),
  schemeNames: v.array(v.string()),
  rules: v.array(RewardRule),
  runningSchemes: v.array(v.object({...Scheme.entries, earned: v.number()})),
});
export type RewardSummary = v.InferOutput<typeof RewardSummary>;

export const AdjustmentInput = v.object({
  userId: field.id,
  points: v.pipe(
    field.integer(-MAX_POINTS, MAX_POINTS),
    v.check(points => points !== 0, packProblem('no_points_given')),
  ),
  note: field.remark,
});
export type AdjustmentInput = v.InferOutput<typeof AdjustmentInput>;

export const Redemption = v.object({
  id: v.string(),
  userId: v.string(),
  userName: v.string(),
  userRole: v.picklist(ROLES),
  points: v.number(),
  note: v.nullable(v.string()),
  status: v.picklist(REDEMPTION_STATUSES),
  /** Head office's words. A request declined because its points were taken back has none. */
  remark: v.nullable(v.string()),
  createdAt: v.string(),
  decidedAt: v.nullable(v.string()),
});
export type Redemption = v.InferOutput<typeof Redemption>;

export const RedemptionInput = v.object({
  points: field.integer(1, MAX_POINTS),
  note: field.blankable(field.remark),
});
export type RedemptionInput = v.InferOutput<typeof RedemptionInput>;

export const RedemptionQuery = v.object({
  ...searchQuery,
  status: v.optional(v.picklist([...REDEMPTION_STATUSES, 'all']), 'open'),
  userId: v.optional(field.id),
});
export type RedemptionQuery = v.InferOutput<typeof RedemptionQuery>;

export const rewardEndpoints = {
  ledger: {
    method: 'GET',
    path: '/rewards',
    summary:
      "List ledger entries, newest first, with your balance or `userId`'s",
    access: 'readRewards',
    query: LedgerQuery,
    response: v.object({...pageOf(RewardEntry).entries, balance: v.number()}),
  },
  summary: {
    method: 'GET',
    path: '/rewards/summary',
    summary: "Read a partner's points, rules and running schemes",
    access: 'readRewards',
    query: v.object({userId: v.optional(field.id)}),
    response: RewardSummary,
  },
  balances: {
    method: 'GET',
    path: '/rewards/balances',
    summary: 'List dealers and mechanics with their balances',
    access: 'administer',
    query: BalanceQuery,
    response: pageOf(PartnerBalance),
  },
  adjust: {
    method: 'POST',
    path: '/rewards/adjustments',
    summary: "Add to or take from a partner's points",
    access: 'administer',
    idempotent: true,
    body: AdjustmentInput,
    response: RewardEntry,
  },
  redemptions: {
    method: 'GET',
    path: '/redemptions',
    summary:
      'List open redemption requests, oldest first, or others, newest first',
    access: 'readRewards',
    query: RedemptionQuery,
    response: pageOf(Redemption),
  },
  redeem: {
    method: 'POST',
    path: '/redemptions',
    summary: 'Ask to redeem points',
    access: 'earnRewards',
    idempotent: true,
    body: RedemptionInput,
    response: Redemption,
  },
  settle: {
    method: 'POST',
    path: '/redemptions/:id/settle',
    summary: 'Settle a request, which takes its points from the balance',
    access: 'approve',
    params: IdParams,
    body: v.object({remark: field.blankable(field.remark)}),
    response: Redemption,
  },
  decline: {
    method: 'POST',
    path: '/redemptions/:id/decline',
    summary: 'Decline a request',
    access: 'approve',
    params: IdParams,
    body: v.object({remark: field.remark}),
    response: Redemption,
  },
} as const satisfies Endpoints;
