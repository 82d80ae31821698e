import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Invoices: {
      status?: string;
      ssId?: string;
      payer?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    Invoice: {id: string};
  }
}

export const invoicesScreens = {} satisfies ScreenRoutes;
