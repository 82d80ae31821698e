import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    AmcContracts: {
      status?: string;
      planId?: string;
      sellerId?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    AmcForm: {serial: string};
    AmcLeads: NoParams;
    AmcPlans: NoParams;
  }
}

export const amcScreens = {} satisfies ScreenRoutes;
