import type {AmcContractQuery} from '@pumpsetu/domain';
import type {NoParams, ScreenRoutes} from '../../shared';
import {AmcContractScreen} from './screens/AmcContractScreen';
import {AmcContractsScreen} from './screens/AmcContractsScreen';
import {AmcFormScreen} from './screens/AmcFormScreen';
import {AmcLeadsScreen} from './screens/AmcLeadsScreen';
import {AmcPlanFormScreen} from './screens/AmcPlanFormScreen';
import {AmcPlansScreen} from './screens/AmcPlansScreen';

declare global {
  interface ScreenParams {
    AmcContracts: {
      status?: string;
      planId?: string;
      subset?: AmcContractQuery['subset'];
      sellerId?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    AmcContract: {id: string};
    AmcForm: {serial: string};
    AmcLeads: NoParams;
    AmcPlans: NoParams;
    AmcPlanForm: {id?: string};
  }
}

export const amcScreens = {
  AmcContracts: {
    path: 'amc',
    permission: 'readAmc',
    component: AmcContractsScreen,
  },
  AmcContract: {
    path: 'amc/contract/:id',
    permission: 'readAmc',
    component: AmcContractScreen,
  },
  AmcForm: {
    path: 'amc/new/:serial',
    permission: 'sellAmc',
    component: AmcFormScreen,
  },
  AmcLeads: {
    path: 'amc/leads',
    permission: 'sellAmc',
    component: AmcLeadsScreen,
  },
  AmcPlans: {
    path: 'admin/amc-plans',
    permission: 'administer',
    component: AmcPlansScreen,
  },
  AmcPlanForm: {
    path: 'admin/amc-plan/:id?',
    permission: 'administer',
    component: AmcPlanFormScreen,
  },
} satisfies ScreenRoutes;
