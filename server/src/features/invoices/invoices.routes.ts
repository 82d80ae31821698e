import {invoiceEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listInvoices, readInvoice} from './invoices.queries';
import {
  approveInvoice,
  createInvoice,
  rejectInvoice,
  submitInvoice,
  updateInvoice,
} from './invoices.service';

export function registerInvoiceRoutes(app: FastifyInstance): void {
  registerRoute(app, invoiceEndpoints.list, (context, {query}) =>
    listInvoices(context, query),
  );
  registerRoute(app, invoiceEndpoints.get, (context, {params}) =>
    readInvoice(context, params.id),
  );
  registerRoute(app, invoiceEndpoints.create, (context, {body}) =>
    createInvoice(context, body),
  );
  registerRoute(app, invoiceEndpoints.update, (context, {params, body}) =>
    updateInvoice(context, params.id, body.amount),
  );
  registerRoute(app, invoiceEndpoints.submit, (context, {params}) =>
    submitInvoice(context, params.id),
  );
  registerRoute(app, invoiceEndpoints.approve, (context, {params, body}) =>
    approveInvoice(context, params.id, body),
  );
  registerRoute(app, invoiceEndpoints.reject, (context, {params, body}) =>
    rejectInvoice(context, params.id, body),
  );
}
