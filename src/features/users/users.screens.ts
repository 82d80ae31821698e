import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Users: {role?: string};
  }
}

export const usersScreens = {} satisfies ScreenRoutes;
