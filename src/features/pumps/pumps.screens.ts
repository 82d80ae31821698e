import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Pump: {serial: string};
    MyProducts: NoParams;
    Serials: {status?: string; dealerId?: string; modelId?: string};
  }
}

export const pumpsScreens = {} satisfies ScreenRoutes;
