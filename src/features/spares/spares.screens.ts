import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    SpareOrders: {status?: string};
    SpareOrder: {id: string};
    SpareOrderForm: {complaintId?: string};
  }
}

export const sparesScreens = {} satisfies ScreenRoutes;
