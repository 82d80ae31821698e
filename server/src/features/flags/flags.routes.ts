import {flagEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {clearFlag, listFlags} from './flags.service';

export function flagsRoutes(app: FastifyInstance): void {
  route(app, flagEndpoints.list, (context, {query}) =>
    listFlags(context, query),
  );
  route(app, flagEndpoints.clear, (context, {params, body}) =>
    clearFlag(context, params.id, body),
  );
}
