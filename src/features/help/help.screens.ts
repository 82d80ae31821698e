import type {NoParams, ScreenRoutes} from '../../shared';
import {HelpScreen} from './screens/HelpScreen';

declare global {
  interface ScreenParams {
    Help: NoParams;
  }
}

export const helpScreens = {
  Help: {path: 'help', permission: 'signedIn', component: HelpScreen},
} satisfies ScreenRoutes;
