import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Reports: {report?: string; from?: string; to?: string; branchId?: string};
  }
}

export const reportsScreens = {} satisfies ScreenRoutes;
