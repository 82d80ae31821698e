import type {NoParams, ScreenRoutes} from '../../shared';
import {ChangePasswordScreen} from './screens/ChangePasswordScreen';
import {ProfileScreen} from './screens/ProfileScreen';

declare global {
  interface ScreenParams {
    Profile: NoParams;
    ChangePassword: NoParams;
  }
}

export const profileScreens = {
  Profile: {path: 'profile', permission: 'signedIn', component: ProfileScreen},
  ChangePassword: {
    path: 'profile/password',
    permission: 'signedIn',
    component: ChangePasswordScreen,
  },
} satisfies ScreenRoutes;
