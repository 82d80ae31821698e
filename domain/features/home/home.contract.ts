import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';

const HomeFigure = v.object({
  name: v.picklist([
    'points',
    'inStock',
    'toReceive',
    'salesThisMonth',
    'payoutDue',
    'jobsToDo',
    'jobsAwaitingApproval',
    'overdueJobs',
    'unpaidInvoices',
    'toApprove',
    'toAssign',
  ]),
  /** Rupees for `payoutDue` and `unpaidInvoices`; otherwise a count. */
  value: v.number(),
});
export type HomeFigure = v.InferOutput<typeof HomeFigure>;

/** What a new installation needs, in dependency order. */
export const SETUP_STEPS = [
  'company',
  'dealers',
  'stations',
  'models',
  'parts',
  'serials',
  'rewardRules',
  'amcPlans',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const HomeSummary = v.object({
  figures: v.array(HomeFigure),
  unreadCount: v.number(),
  /** Empty for every role except head office. */
  pendingSetupSteps: v.array(v.picklist(SETUP_STEPS)),
});
export type HomeSummary = v.InferOutput<typeof HomeSummary>;

export const homeEndpoints = {
  getSummary: {
    method: 'GET',
    path: '/home',
    summary: "Read your role's figures and your unread inbox count",
    access: 'signedIn',
    response: HomeSummary,
  },
} as const satisfies Endpoints;
