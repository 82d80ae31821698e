import type {ScreenRoutes} from '../../shared';
import {SaleFormScreen} from './screens/SaleFormScreen';
import {SalesScreen} from './screens/SalesScreen';

declare global {
  interface ScreenParams {
    Sales: {
      sellerId?: string;
      modelId?: string;
      mfgMonth?: string;
      subset?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    SaleForm: {serial: string; queuedId?: string};
  }
}

export const salesScreens = {
  Sales: {path: 'sales', permission: 'readSales', component: SalesScreen},
  SaleForm: {
    path: 'pump/:serial/sale',
    permission: 'recordSale',
    component: SaleFormScreen,
  },
} satisfies ScreenRoutes;
