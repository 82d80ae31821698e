import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Payouts: {
      status?: string;
      partnerId?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
  }
}

export const payoutsScreens = {} satisfies ScreenRoutes;
