import type {ScreenRoutes} from '../../shared';
import {ChangeLogScreen} from './screens/ChangeLogScreen';

declare global {
  interface ScreenParams {
    ChangeLog: {subject?: string; q?: string};
  }
}

export const auditScreens = {
  ChangeLog: {
    path: 'admin/change-log',
    permission: 'administer',
    component: ChangeLogScreen,
  },
} satisfies ScreenRoutes;
