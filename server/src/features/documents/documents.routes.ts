import {documentEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {
  renderAmcCertificate,
  renderInvoice,
  renderLabels,
  renderWarrantyCertificate,
} from './documents.service';

export function registerDocumentRoutes(app: FastifyInstance): void {
  registerRoute(app, documentEndpoints.getInvoice, (context, {params}) =>
    renderInvoice(context, params.id),
  );
  registerRoute(
    app,
    documentEndpoints.getWarrantyCertificate,
    (context, {params, query}) =>
      renderWarrantyCertificate(context, params.id, query.language),
  );
  registerRoute(
    app,
    documentEndpoints.getAmcCertificate,
    (context, {params, query}) =>
      renderAmcCertificate(context, params.id, query.language),
  );
  registerRoute(
    app,
    documentEndpoints.createLabels,
    (context, {body}) => renderLabels(context, body.serials),
    // This POST only reads, and must not hold a connection while it renders.
    {ownTransaction: true},
  );
}
