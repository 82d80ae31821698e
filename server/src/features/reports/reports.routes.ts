import {reportEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {getReport} from './reports.service';

export function registerReportRoutes(app: FastifyInstance): void {
  route(app, reportEndpoints.get, (context, {params, query}) =>
    getReport(app.dependencies.database, context, params.report, query),
  );
}
