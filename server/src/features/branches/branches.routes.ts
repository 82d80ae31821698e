import {branchEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {
  createBranch,
  listBranches,
  readBranch,
  updateBranch,
} from './branches.service';

export function branchesRoutes(app: FastifyInstance): void {
  route(app, branchEndpoints.list, (context, {query}) =>
    listBranches(context, query),
  );
  route(app, branchEndpoints.get, (context, {params}) =>
    readBranch(context, params.id),
  );
  route(app, branchEndpoints.create, (context, {body}) =>
    createBranch(context, body),
  );
  route(app, branchEndpoints.update, (context, {params, body}) =>
    updateBranch(context, params.id, body),
  );
}
