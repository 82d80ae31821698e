import type {LedgerQuery} from '@pumpsetu/domain';
import type {NoParams, ScreenRoutes} from '../../shared';
import {PartnerPointsScreen} from './screens/PartnerPointsScreen';
import {RedemptionsScreen} from './screens/RedemptionsScreen';
import {RewardRuleFormScreen} from './screens/RewardRuleFormScreen';
import {RewardRulesScreen} from './screens/RewardRulesScreen';
import {RewardsScreen} from './screens/RewardsScreen';
import {SchemeFormScreen} from './screens/SchemeFormScreen';
import {SchemesScreen} from './screens/SchemesScreen';

declare global {
  interface ScreenParams {
    Rewards: {
      userId?: string;
      scheme?: string;
      month?: string;
      subset?: LedgerQuery['subset'];
      from?: string;
      to?: string;
      branchId?: string;
    };
    Redemptions: {userId?: string};
    RewardRules: NoParams;
    RewardRuleForm: {id?: string};
    Schemes: NoParams;
    SchemeForm: {id?: string};
    PartnerPoints: {role?: 'dealer' | 'mechanic'; branchId?: string};
  }
}

export const rewardsScreens = {
  Rewards: {
    path: 'rewards',
    permission: 'readRewards',
    component: RewardsScreen,
  },
  Redemptions: {
    path: 'rewards/redemptions',
    permission: 'readRewards',
    component: RedemptionsScreen,
  },
  RewardRules: {
    path: 'admin/reward-rules',
    permission: 'administer',
    component: RewardRulesScreen,
  },
  RewardRuleForm: {
    path: 'admin/reward-rule/:id?',
    permission: 'administer',
    component: RewardRuleFormScreen,
  },
  Schemes: {
    path: 'admin/schemes',
    permission: 'administer',
    component: SchemesScreen,
  },
  SchemeForm: {
    path: 'admin/scheme/:id?',
    permission: 'administer',
    component: SchemeFormScreen,
  },
  PartnerPoints: {
    path: 'admin/points',
    permission: 'administer',
    component: PartnerPointsScreen,
  },
} satisfies ScreenRoutes;
