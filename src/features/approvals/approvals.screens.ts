import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Approvals: {
      queue?:
        | 'estimates'
        | 'assign'
        | 'invoices'
        | 'spares'
        | 'redemptions'
        | 'flags';
    };
  }
}

export const approvalsScreens = {} satisfies ScreenRoutes;
