import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Imports: {kind?: string};
  }
}

export const importsScreens = {} satisfies ScreenRoutes;
