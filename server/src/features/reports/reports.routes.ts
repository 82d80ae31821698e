import {reportEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {getReport} from './reports.service';

export function registerReportRoutes(app: FastifyInstance): void {
  registerRoute(app, reportEndpoints.get, (context, {params, query}) =>
    getReport(app.dependencies.database, context, params.report, query),
  );
}
