import type {NoParams, ScreenRoutes} from '../../shared';
import {LabelsScreen} from './screens/LabelsScreen';

declare global {
  interface ScreenParams {
    Labels: NoParams;
  }
}

export const documentsScreens = {
  Labels: {
    path: 'admin/labels',
    permission: 'administer',
    component: LabelsScreen,
  },
} satisfies ScreenRoutes;
