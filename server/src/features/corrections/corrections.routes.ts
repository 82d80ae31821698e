import {correctionEndpoints as endpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {replacePump} from './replacement.service';
import {addMissedSale, editSale, reverseSale} from './saleCorrections.service';
import {
  changeWarranty,
  transferWarranty,
  voidWarranty,
} from './warrantyCorrections.service';

export function correctionsRoutes(app: FastifyInstance): void {
  route(app, endpoints.addSale, (context, {params, body}) =>
    addMissedSale(context, params.serial, body),
  );
  route(app, endpoints.editSale, (context, {params, body}) =>
    editSale(context, params.id, body),
  );
  route(app, endpoints.reverseSale, (context, {params, body}) =>
    reverseSale(context, params.id, body.reason),
  );
  route(app, endpoints.changeWarranty, (context, {params, body}) =>
    changeWarranty(context, params.id, body),
  );
  route(app, endpoints.voidWarranty, (context, {params, body}) =>
    voidWarranty(context, params.id, body.reason),
  );
  route(app, endpoints.transferWarranty, (context, {params, body}) =>
    transferWarranty(context, params.id, body),
  );
  route(app, endpoints.replacePump, (context, {params, body}) =>
    replacePump(context, params.serial, body),
  );
}
