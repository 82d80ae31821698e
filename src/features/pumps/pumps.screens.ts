import type {NoParams, ScreenRoutes} from '../../shared';
import {MyProductsScreen} from './screens/MyProductsScreen';
import {PumpScreen} from './screens/PumpScreen';
import {SerialsScreen} from './screens/SerialsScreen';

declare global {
  interface ScreenParams {
    Pump: {serial: string};
    MyProducts: NoParams;
    Serials: {status?: string; dealerId?: string; modelId?: string};
  }
}

export const pumpsScreens = {
  Pump: {path: 'pump/:serial', permission: 'signedIn', component: PumpScreen},
  MyProducts: {
    path: 'my-products',
    permission: 'ownPumps',
    component: MyProductsScreen,
  },
  Serials: {
    path: 'serials',
    permission: 'administer',
    component: SerialsScreen,
  },
} satisfies ScreenRoutes;
