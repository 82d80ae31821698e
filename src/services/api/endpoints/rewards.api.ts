import {
  rewardEndpoints,
  rewardRuleEndpoints,
  schemeEndpoints,
} from '@pumpsetu/domain';
import {connect} from '../client';

export const rewardsApi = connect(rewardEndpoints);
export const rewardRulesApi = connect(rewardRuleEndpoints);
export const schemesApi = connect(schemeEndpoints);
