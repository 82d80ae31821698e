import type {ScreenRoutes} from '../../shared';
import {SpareOrderFormScreen} from './screens/SpareOrderFormScreen';
import {SpareOrderScreen} from './screens/SpareOrderScreen';
import {SpareOrdersScreen} from './screens/SpareOrdersScreen';

declare global {
  interface ScreenParams {
    SpareOrders: {status?: string};
    SpareOrder: {id: string};
    SpareOrderForm: {complaintId?: string; partId?: string};
  }
}

export const sparesScreens = {
  SpareOrders: {
    path: 'spare-orders',
    permission: 'readSpareOrders',
    component: SpareOrdersScreen,
  },
  SpareOrder: {
    path: 'spare-orders/:id',
    permission: 'readSpareOrders',
    component: SpareOrderScreen,
  },
  SpareOrderForm: {
    path: 'order-spares',
    permission: 'orderSpares',
    component: SpareOrderFormScreen,
  },
} satisfies ScreenRoutes;
