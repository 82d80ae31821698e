import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Sales: {
      sellerId?: string;
      modelId?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    SaleForm: {serial: string; queuedId?: string};
  }
}

export const salesScreens = {} satisfies ScreenRoutes;
