import {correctionEndpoints as endpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {replacePump} from './replacement.service';
import {addMissedSale, editSale, reverseSale} from './saleCorrections.service';
import {
  changeWarranty,
  transferWarranty,
  voidWarranty,
} from './warrantyCorrections.service';

export function registerCorrectionRoutes(app: FastifyInstance): void {
  registerRoute(app, endpoints.addSale, (context, {params, body}) =>
    addMissedSale(context, params.serial, body),
  );
  registerRoute(app, endpoints.editSale, (context, {params, body}) =>
    editSale(context, params.id, body),
  );
  registerRoute(app, endpoints.reverseSale, (context, {params, body}) =>
    reverseSale(context, params.id, body.reason),
  );
  registerRoute(app, endpoints.changeWarranty, (context, {params, body}) =>
    changeWarranty(context, params.id, body),
  );
  registerRoute(app, endpoints.voidWarranty, (context, {params, body}) =>
    voidWarranty(context, params.id, body.reason),
  );
  registerRoute(app, endpoints.transferWarranty, (context, {params, body}) =>
    transferWarranty(context, params.id, body),
  );
  registerRoute(app, endpoints.replacePump, (context, {params, body}) =>
    replacePump(context, params.serial, body),
  );
}
