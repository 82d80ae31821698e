import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Rewards: {userId?: string; scheme?: string; month?: string};
    RewardRules: NoParams;
    Schemes: NoParams;
    PartnerPoints: {branchId?: string};
  }
}

export const rewardsScreens = {} satisfies ScreenRoutes;
