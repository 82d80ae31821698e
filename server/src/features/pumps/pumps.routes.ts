import {pumpEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {listPumpHistory} from './history.service';
import {getPump, listPumps} from './pumps.service';

export function pumpsRoutes(app: FastifyInstance): void {
  route(app, pumpEndpoints.list, (context, {query}) =>
    listPumps(context, query),
  );
  route(app, pumpEndpoints.get, (context, {params}) =>
    getPump(context, params.serial),
  );
  route(app, pumpEndpoints.history, (context, {params, query}) =>
    listPumpHistory(context, params.serial, query),
  );
}
