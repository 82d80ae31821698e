import {saleEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listSales} from './sales.queries';
import {recordSale} from './sales.service';

export function registerSaleRoutes(app: FastifyInstance): void {
  registerRoute(app, saleEndpoints.list, (context, {query}) =>
    listSales(context, query),
  );
  registerRoute(app, saleEndpoints.create, (context, {body}) =>
    recordSale(context, body),
  );
}
