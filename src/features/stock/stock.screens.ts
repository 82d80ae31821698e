import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Stock: {status?: string};
  }
}

export const stockScreens = {} satisfies ScreenRoutes;
