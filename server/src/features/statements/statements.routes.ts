import {statementEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {
  listStationTotals,
  payInvoices,
  readStatement,
} from './statements.service';

export function statementsRoutes(app: FastifyInstance): void {
  route(app, statementEndpoints.get, (context, {params, query}) =>
    readStatement(context, params.month, query),
  );
  route(app, statementEndpoints.stations, (context, {params, query}) =>
    listStationTotals(context, params.month, query),
  );
  route(app, statementEndpoints.pay, (context, {body}) =>
    payInvoices(context, body),
  );
}
