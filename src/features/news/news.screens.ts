import type {NoParams, ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    News: NoParams;
    NewsPost: {id: string};
    NewsDesk: NoParams;
  }
}

export const newsScreens = {} satisfies ScreenRoutes;
