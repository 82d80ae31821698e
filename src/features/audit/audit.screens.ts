import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    ChangeLog: NoParams;
  }
}

export const auditScreens = {} satisfies ScreenRoutes;
