import {spareOrderEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listSpareOrders, readSpareOrder} from './spares.queries';
import {createSpareOrder, transitionSpareOrder} from './spares.service';

export function registerSparesRoutes(app: FastifyInstance): void {
  registerRoute(app, spareOrderEndpoints.list, (context, {query}) =>
    listSpareOrders(context, query),
  );
  registerRoute(app, spareOrderEndpoints.get, (context, {params}) =>
    readSpareOrder(context, params.id),
  );
  registerRoute(app, spareOrderEndpoints.create, (context, {body}) =>
    createSpareOrder(context, body),
  );
  registerRoute(app, spareOrderEndpoints.approve, (context, {params, body}) =>
    transitionSpareOrder(context, params.id, {...body, status: 'approved'}),
  );
  registerRoute(app, spareOrderEndpoints.reject, (context, {params, body}) =>
    transitionSpareOrder(context, params.id, {...body, status: 'rejected'}),
  );
  registerRoute(app, spareOrderEndpoints.dispatch, (context, {params, body}) =>
    transitionSpareOrder(context, params.id, {...body, status: 'dispatched'}),
  );
  registerRoute(app, spareOrderEndpoints.receive, (context, {params}) =>
    transitionSpareOrder(context, params.id, {status: 'received'}),
  );
}
