import {statementEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {
  listStationTotals,
  payInvoices,
  readStatement,
} from './statements.service';

export function registerStatementRoutes(app: FastifyInstance): void {
  registerRoute(app, statementEndpoints.get, (context, {params, query}) =>
    readStatement(context, params.month, query),
  );
  registerRoute(app, statementEndpoints.stations, (context, {params, query}) =>
    listStationTotals(context, params.month, query),
  );
  registerRoute(app, statementEndpoints.pay, (context, {body}) =>
    payInvoices(context, body),
  );
}
