import {pumpEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listPumpHistory} from './history.service';
import {getPump, listPumps} from './pumps.service';

export function registerPumpRoutes(app: FastifyInstance): void {
  registerRoute(app, pumpEndpoints.list, (context, {query}) =>
    listPumps(context, query),
  );
  registerRoute(app, pumpEndpoints.get, (context, {params}) =>
    getPump(context, params.serial),
  );
  registerRoute(app, pumpEndpoints.history, (context, {params, query}) =>
    listPumpHistory(context, params.serial, query),
  );
}
