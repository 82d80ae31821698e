import {auditEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listChanges} from './audit.service';

export function registerAuditRoutes(app: FastifyInstance): void {
  registerRoute(app, auditEndpoints.list, (context, {query}) =>
    listChanges(context, query),
  );
}
