import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Labels: {serials?: string};
  }
}

export const documentsScreens = {} satisfies ScreenRoutes;
