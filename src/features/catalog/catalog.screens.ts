import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Catalog: {tab?: 'models' | 'parts'};
    Model: {id: string};
    Part: {id: string};
  }
}

export const catalogScreens = {} satisfies ScreenRoutes;
