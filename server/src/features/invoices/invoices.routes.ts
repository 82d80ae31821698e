import {invoiceEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {listInvoices, readInvoice} from './invoices.queries';
import {
  approveInvoice,
  createInvoice,
  rejectInvoice,
  submitInvoice,
  updateInvoice,
} from './invoices.service';

export function registerInvoiceRoutes(app: FastifyInstance): void {
  route(app, invoiceEndpoints.list, (context, {query}) =>
    listInvoices(context, query),
  );
  route(app, invoiceEndpoints.get, (context, {params}) =>
    readInvoice(context, params.id),
  );
  route(app, invoiceEndpoints.create, (context, {body}) =>
    createInvoice(context, body),
  );
  route(app, invoiceEndpoints.update, (context, {params, body}) =>
    updateInvoice(context, params.id, body.amount),
  );
  route(app, invoiceEndpoints.submit, (context, {params}) =>
    submitInvoice(context, params.id),
  );
  route(app, invoiceEndpoints.approve, (context, {params, body}) =>
    approveInvoice(context, params.id, body),
  );
  route(app, invoiceEndpoints.reject, (context, {params, body}) =>
    rejectInvoice(context, params.id, body),
  );
}
