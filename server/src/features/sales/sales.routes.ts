import {saleEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {listSales} from './sales.queries';
import {recordSale} from './sales.service';

export function salesRoutes(app: FastifyInstance): void {
  route(app, saleEndpoints.list, (context, {query}) =>
    listSales(context, query),
  );
  route(app, saleEndpoints.create, (context, {body}) =>
    recordSale(context, body),
  );
}
