import type {NoParams, ScreenRoutes} from '../../shared';
import {ReceiveByScanScreen} from './screens/ReceiveByScanScreen';
import {StockScreen} from './screens/StockScreen';

declare global {
  interface ScreenParams {
    Stock: {status?: 'dispatched' | 'with_dealer'};
    ReceiveByScan: NoParams;
  }
}

export const stockScreens = {
  Stock: {path: 'stock', permission: 'readStock', component: StockScreen},
  ReceiveByScan: {
    path: 'stock/scan',
    permission: 'receiveStock',
    component: ReceiveByScanScreen,
  },
} satisfies ScreenRoutes;
