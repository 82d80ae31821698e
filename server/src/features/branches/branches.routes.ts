import {branchEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {
  createBranch,
  listBranches,
  readBranch,
  updateBranch,
} from './branches.service';

export function branchesRoutes(app: FastifyInstance): void {
  registerRoute(app, branchEndpoints.list, (context, {query}) =>
    listBranches(context, query),
  );
  registerRoute(app, branchEndpoints.get, (context, {params}) =>
    readBranch(context, params.id),
  );
  registerRoute(app, branchEndpoints.create, (context, {body}) =>
    createBranch(context, body),
  );
  registerRoute(app, branchEndpoints.update, (context, {params, body}) =>
    updateBranch(context, params.id, body),
  );
}
