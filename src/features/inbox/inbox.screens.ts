import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Inbox: NoParams;
  }
}

export const inboxScreens = {} satisfies ScreenRoutes;
