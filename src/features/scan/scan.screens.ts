import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Scan: NoParams;
    ScanFor: {purpose: 'sale' | 'warranty' | 'complaint' | 'amc'};
  }
}

export const scanScreens = {} satisfies ScreenRoutes;
