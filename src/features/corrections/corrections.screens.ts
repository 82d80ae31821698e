import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Corrections: {serial: string};
  }
}

export const correctionsScreens = {} satisfies ScreenRoutes;
