import {exportEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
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
  registerRoute(app, exportEndpoints.serials, (context, {query}) =>
    exportSerials(context, query),
  );
  registerRoute(app, exportEndpoints.sales, (context, {query}) =>
    exportSales(context, query),
  );
  registerRoute(app, exportEndpoints.warranties, (context, {query}) =>
    exportWarranties(context, query),
  );
  registerRoute(app, exportEndpoints.complaints, (context, {query}) =>
    exportComplaints(context, query),
  );
  registerRoute(app, exportEndpoints.invoices, (context, {query}) =>
    exportInvoices(context, query),
  );
  registerRoute(app, exportEndpoints.payouts, (context, {query}) =>
    exportPayouts(context, query),
  );
  registerRoute(app, exportEndpoints.ledger, (context, {query}) =>
    exportLedger(context, query),
  );
  registerRoute(app, exportEndpoints.report, (context, {params, query}) =>
    exportReport(app.dependencies.database, context, params.report, query),
  );
}
