import {warrantyEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {listWarranties} from './warranty.queries';
import {registerWarranty} from './warranty.service';

export function warrantyRoutes(app: FastifyInstance): void {
  route(app, warrantyEndpoints.list, (context, {query}) =>
    listWarranties(context, query),
  );
  route(app, warrantyEndpoints.create, (context, {body}) =>
    registerWarranty(context, body),
  );
}
