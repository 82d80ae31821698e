import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Help: NoParams;
  }
}

export const helpScreens = {} satisfies ScreenRoutes;
