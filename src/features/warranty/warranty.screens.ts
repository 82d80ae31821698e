import type {ScreenRoutes} from '../../shared';
import {WarrantiesScreen} from './screens/WarrantiesScreen';
import {WarrantyFormScreen} from './screens/WarrantyFormScreen';

declare global {
  interface ScreenParams {
    Warranties: {
      status?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    WarrantyForm: {serial: string; queuedId?: string};
  }
}

export const warrantyScreens = {
  Warranties: {
    path: 'warranties',
    permission: 'readWarranties',
    component: WarrantiesScreen,
  },
  WarrantyForm: {
    path: 'pump/:serial/warranty',
    permission: 'registerWarranty',
    component: WarrantyFormScreen,
  },
} satisfies ScreenRoutes;
