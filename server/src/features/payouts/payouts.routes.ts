import {payoutEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {
  listPartnerDues,
  listPayouts,
  payPayouts,
  readPayoutTotals,
} from './payouts.service';

export function payoutsRoutes(app: FastifyInstance): void {
  registerRoute(app, payoutEndpoints.list, (context, {query}) =>
    listPayouts(context, query),
  );
  registerRoute(app, payoutEndpoints.totals, (context, {query}) =>
    readPayoutTotals(context, query.partnerId),
  );
  registerRoute(app, payoutEndpoints.dueByPartner, (context, {query}) =>
    listPartnerDues(context, query),
  );
  registerRoute(app, payoutEndpoints.pay, (context, {body}) =>
    payPayouts(context, body),
  );
}
