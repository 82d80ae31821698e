import {flagEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {clearFlag, listFlags} from './flags.service';

export function flagsRoutes(app: FastifyInstance): void {
  registerRoute(app, flagEndpoints.list, (context, {query}) =>
    listFlags(context, query),
  );
  registerRoute(app, flagEndpoints.clear, (context, {params, body}) =>
    clearFlag(context, params.id, body),
  );
}
