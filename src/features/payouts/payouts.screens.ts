import type {ScreenRoutes} from '../../shared';
import {PayoutsScreen} from './screens/PayoutsScreen';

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

export const payoutsScreens = {
  Payouts: {path: 'payouts', permission: 'readAmc', component: PayoutsScreen},
} satisfies ScreenRoutes;
