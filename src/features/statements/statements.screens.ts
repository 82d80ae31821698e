import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Statements: {month?: string};
  }
}

export const statementsScreens = {} satisfies ScreenRoutes;
