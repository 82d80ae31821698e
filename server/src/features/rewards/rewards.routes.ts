import {
  rewardEndpoints,
  rewardRuleEndpoints,
  schemeEndpoints,
} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listPartnerBalances, readRewardSummary} from './balances.service';
import {adjustPoints, listRewardEntries} from './ledger.service';
import {
  decideRedemption,
  listRedemptions,
  requestRedemption,
} from './redemptions.service';
import {
  createRewardRule,
  listRewardRules,
  readRewardRule,
  updateRewardRule,
} from './rewardRules.service';
import {
  createScheme,
  listSchemes,
  readScheme,
  updateScheme,
} from './schemes.service';

export function rewardsRoutes(app: FastifyInstance): void {
  registerRoute(app, rewardEndpoints.ledger, (context, {query}) =>
    listRewardEntries(context, query),
  );
  registerRoute(app, rewardEndpoints.summary, (context, {query}) =>
    readRewardSummary(context, query.userId),
  );
  registerRoute(app, rewardEndpoints.balances, (context, {query}) =>
    listPartnerBalances(context, query),
  );
  registerRoute(app, rewardEndpoints.adjust, (context, {body}) =>
    adjustPoints(context, body),
  );

  registerRoute(app, rewardEndpoints.redemptions, (context, {query}) =>
    listRedemptions(context, query),
  );
  registerRoute(app, rewardEndpoints.redeem, (context, {body}) =>
    requestRedemption(context, body),
  );
  registerRoute(app, rewardEndpoints.settle, (context, {params, body}) =>
    decideRedemption(context, params.id, {...body, status: 'settled'}),
  );
  registerRoute(app, rewardEndpoints.decline, (context, {params, body}) =>
    decideRedemption(context, params.id, {...body, status: 'declined'}),
  );

  registerRoute(app, rewardRuleEndpoints.list, (context, {query}) =>
    listRewardRules(context, query),
  );
  registerRoute(app, rewardRuleEndpoints.get, (context, {params}) =>
    readRewardRule(context, params.id),
  );
  registerRoute(app, rewardRuleEndpoints.create, (context, {body}) =>
    createRewardRule(context, body),
  );
  registerRoute(app, rewardRuleEndpoints.update, (context, {params, body}) =>
    updateRewardRule(context, params.id, body),
  );

  registerRoute(app, schemeEndpoints.list, (context, {query}) =>
    listSchemes(context, query),
  );
  registerRoute(app, schemeEndpoints.get, (context, {params}) =>
    readScheme(context, params.id),
  );
  registerRoute(app, schemeEndpoints.create, (context, {body}) =>
    createScheme(context, body),
  );
  registerRoute(app, schemeEndpoints.update, (context, {params, body}) =>
    updateScheme(context, params.id, body),
  );
}
