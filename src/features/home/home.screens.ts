import type {NoParams, ScreenRoutes} from '../../shared';
import {AdminMenuScreen} from './screens/AdminMenuScreen';
import {HomeScreen} from './screens/HomeScreen';

declare global {
  interface ScreenParams {
    Home: NoParams;
    Admin: NoParams;
  }
}

export const homeScreens = {
  Home: {path: '', permission: 'signedIn', component: HomeScreen},
  Admin: {path: 'admin', permission: 'administer', component: AdminMenuScreen},
} satisfies ScreenRoutes;
