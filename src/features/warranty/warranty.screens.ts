import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Warranties: {from?: string; to?: string; branchId?: string};
    WarrantyForm: {serial: string; queuedId?: string};
  }
}

export const warrantyScreens = {} satisfies ScreenRoutes;
