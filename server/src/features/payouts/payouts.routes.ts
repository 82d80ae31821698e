import {payoutEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {
  listPartnerDues,
  listPayouts,
  payPayouts,
  readPayoutTotals,
} from './payouts.service';

export function payoutsRoutes(app: FastifyInstance): void {
  route(app, payoutEndpoints.list, (context, {query}) =>
    listPayouts(context, query),
  );
  route(app, payoutEndpoints.totals, (context, {query}) =>
    readPayoutTotals(context, query.partnerId),
  );
  route(app, payoutEndpoints.dueByPartner, (context, {query}) =>
    listPartnerDues(context, query),
  );
  route(app, payoutEndpoints.pay, (context, {body}) =>
    payPayouts(context, body),
  );
}
