import {exportEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {exportReport} from './exportReport';
import {
  exportComplaints,
  exportInvoices,
  exportLedger,
  exportPayouts,
  exportSales,
  exportSerials,
  exportWarranties,
} from './exports.service';

export function registerExportRoutes(app: FastifyInstance): void {
  route(app, exportEndpoints.serials, (context, {query}) =>
    exportSerials(context, query),
  );
  route(app, exportEndpoints.sales, (context, {query}) =>
    exportSales(context, query),
  );
  route(app, exportEndpoints.warranties, (context, {query}) =>
    exportWarranties(context, query),
  );
  route(app, exportEndpoints.complaints, (context, {query}) =>
    exportComplaints(context, query),
  );
  route(app, exportEndpoints.invoices, (context, {query}) =>
    exportInvoices(context, query),
  );
  route(app, exportEndpoints.payouts, (context, {query}) =>
    exportPayouts(context, query),
  );
  route(app, exportEndpoints.ledger, (context, {query}) =>
    exportLedger(context, query),
  );
  route(app, exportEndpoints.report, (context, {params, query}) =>
    exportReport(app.dependencies.database, context, params.report, query),
  );
}
