import {homeEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {getHomeSummary} from './home.service';

export function homeRoutes(app: FastifyInstance): void {
  route(app, homeEndpoints.getSummary, getHomeSummary);
}
