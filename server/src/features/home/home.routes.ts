import {homeEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {getHomeSummary} from './home.service';

export function registerHomeRoutes(app: FastifyInstance): void {
  registerRoute(app, homeEndpoints.getSummary, getHomeSummary);
}
