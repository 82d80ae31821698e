import {spareOrderEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {listSpareOrders, readSpareOrder} from './spares.queries';
import {createSpareOrder, transitionSpareOrder} from './spares.service';

export function registerSparesRoutes(app: FastifyInstance): void {
  route(app, spareOrderEndpoints.list, (context, {query}) =>
    listSpareOrders(context, query),
  );
  route(app, spareOrderEndpoints.get, (context, {params}) =>
    readSpareOrder(context, params.id),
  );
  route(app, spareOrderEndpoints.create, (context, {body}) =>
    createSpareOrder(context, body),
  );
  route(app, spareOrderEndpoints.approve, (context, {params, body}) =>
    transitionSpareOrder(context, params.id, {...body, status: 'approved'}),
  );
  route(app, spareOrderEndpoints.reject, (context, {params, body}) =>
    transitionSpareOrder(context, params.id, {...body, status: 'rejected'}),
  );
  route(app, spareOrderEndpoints.dispatch, (context, {params, body}) =>
    transitionSpareOrder(context, params.id, {...body, status: 'dispatched'}),
  );
  route(app, spareOrderEndpoints.receive, (context, {params}) =>
    transitionSpareOrder(context, params.id, {status: 'received'}),
  );
}
