import {
  rewardEndpoints,
  rewardRuleEndpoints,
  schemeEndpoints,
} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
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
  route(app, rewardEndpoints.ledger, (context, {query}) =>
    listRewardEntries(context, query),
  );
  route(app, rewardEndpoints.summary, (context, {query}) =>
    readRewardSummary(context, query.userId),
  );
  route(app, rewardEndpoints.balances, (context, {query}) =>
    listPartnerBalances(context, query),
  );
  route(app, rewardEndpoints.adjust, (context, {body}) =>
    adjustPoints(context, body),
  );

  route(app, rewardEndpoints.redemptions, (context, {query}) =>
    listRedemptions(context, query),
  );
  route(app, rewardEndpoints.redeem, (context, {body}) =>
    requestRedemption(context, body),
  );
  route(app, rewardEndpoints.settle, (context, {params, body}) =>
    decideRedemption(context, params.id, {...body, status: 'settled'}),
  );
  route(app, rewardEndpoints.decline, (context, {params, body}) =>
    decideRedemption(context, params.id, {...body, status: 'declined'}),
  );

  route(app, rewardRuleEndpoints.list, (context, {query}) =>
    listRewardRules(context, query),
  );
  route(app, rewardRuleEndpoints.get, (context, {params}) =>
    readRewardRule(context, params.id),
  );
  route(app, rewardRuleEndpoints.create, (context, {body}) =>
    createRewardRule(context, body),
  );
  route(app, rewardRuleEndpoints.update, (context, {params, body}) =>
    updateRewardRule(context, params.id, body),
  );

  route(app, schemeEndpoints.list, (context, {query}) =>
    listSchemes(context, query),
  );
  route(app, schemeEndpoints.get, (context, {params}) =>
    readScheme(context, params.id),
  );
  route(app, schemeEndpoints.create, (context, {body}) =>
    createScheme(context, body),
  );
  route(app, schemeEndpoints.update, (context, {params, body}) =>
    updateScheme(context, params.id, body),
  );
}
