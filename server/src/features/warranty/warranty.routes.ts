import {warrantyEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listWarranties} from './warranty.queries';
import {registerWarranty} from './warranty.service';

export function registerWarrantyRoutes(app: FastifyInstance): void {
  registerRoute(app, warrantyEndpoints.list, (context, {query}) =>
    listWarranties(context, query),
  );
  registerRoute(app, warrantyEndpoints.create, (context, {body}) =>
    registerWarranty(context, body),
  );
}
