import type {NoParams, ScreenRoutes} from '../../shared';
import {SyncScreen} from './screens/SyncScreen';

declare global {
  interface ScreenParams {
    Sync: NoParams;
  }
}

export const syncScreens = {
  Sync: {path: 'sync', permission: 'signedIn', component: SyncScreen},
} satisfies ScreenRoutes;
