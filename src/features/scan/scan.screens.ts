import type {NoParams, ScreenRoutes} from '../../shared';
import {ScanForScreen} from './screens/ScanForScreen';
import {ScanScreen} from './screens/ScanScreen';

declare global {
  interface ScreenParams {
    Scan: NoParams;
    ScanFor: {purpose: 'sale' | 'warranty' | 'complaint' | 'amc'};
  }
}

export const scanScreens = {
  Scan: {path: 'scan', permission: 'signedIn', component: ScanScreen},
  ScanFor: {
    path: 'scan/:purpose',
    permission: 'signedIn',
    component: ScanForScreen,
  },
} satisfies ScreenRoutes;
