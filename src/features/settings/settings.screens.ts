import type {NoParams, ScreenRoutes} from '../../shared';
import {SettingsScreen} from './screens/SettingsScreen';

declare global {
  interface ScreenParams {
    Settings: NoParams;
  }
}

export const settingsScreens = {
  Settings: {
    path: 'admin/settings',
    permission: 'administer',
    component: SettingsScreen,
  },
} satisfies ScreenRoutes;
