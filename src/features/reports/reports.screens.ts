import type {ScreenRoutes} from '../../shared';
import {ReportsScreen} from './screens/ReportsScreen';

declare global {
  interface ScreenParams {
    Reports: {
      report?: string;
      /** A preset. Without one, `from` and `to` are a custom period. */
      period?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
  }
}

export const reportsScreens = {
  Reports: {
    path: 'reports',
    permission: 'administer',
    component: ReportsScreen,
  },
} satisfies ScreenRoutes;
