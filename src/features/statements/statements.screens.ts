import type {ScreenRoutes} from '../../shared';
import {StatementsScreen} from './screens/StatementsScreen';

declare global {
  interface ScreenParams {
    Statements: {month?: string; ssId?: string};
  }
}

export const statementsScreens = {
  Statements: {
    path: 'statements',
    permission: 'readInvoices',
    component: StatementsScreen,
  },
} satisfies ScreenRoutes;
