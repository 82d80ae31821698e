import {stockEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {
  countStock,
  dispatchPumps,
  receiveAllPumps,
  receivePumps,
} from './stock.service';

export function registerStockRoutes(app: FastifyInstance): void {
  registerRoute(app, stockEndpoints.counts, context => countStock(context));
  registerRoute(app, stockEndpoints.receive, (context, {body}) =>
    receivePumps(context, body.serials),
  );
  registerRoute(app, stockEndpoints.receiveAll, context =>
    receiveAllPumps(context),
  );
  registerRoute(app, stockEndpoints.dispatch, (context, {body}) =>
    dispatchPumps(context, body),
  );
}
