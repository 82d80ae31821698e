import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Sync: NoParams;
  }
}

export const syncScreens = {} satisfies ScreenRoutes;
