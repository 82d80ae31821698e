import {stockEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {
  countStock,
  dispatchPumps,
  receiveAllPumps,
  receivePumps,
} from './stock.service';

export function stockRoutes(app: FastifyInstance): void {
  route(app, stockEndpoints.counts, context => countStock(context));
  route(app, stockEndpoints.receive, (context, {body}) =>
    receivePumps(context, body.serials),
  );
  route(app, stockEndpoints.receiveAll, context => receiveAllPumps(context));
  route(app, stockEndpoints.dispatch, (context, {body}) =>
    dispatchPumps(context, body),
  );
}
