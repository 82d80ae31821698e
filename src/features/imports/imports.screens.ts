import type {ScreenRoutes} from '../../shared';
import {ImportsScreen} from './screens/ImportsScreen';

declare global {
  interface ScreenParams {
    Imports: {kind?: string};
  }
}

export const importsScreens = {
  Imports: {
    path: 'admin/imports',
    permission: 'administer',
    component: ImportsScreen,
  },
} satisfies ScreenRoutes;
