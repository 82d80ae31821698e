import {auditEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {listChanges} from './audit.service';

export function auditRoutes(app: FastifyInstance): void {
  route(app, auditEndpoints.list, (context, {query}) =>
    listChanges(context, query),
  );
}
