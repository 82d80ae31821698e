import {amcEndpoints, amcPlanEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {listAmcContracts, readAmcContract} from './amc.queries';
import {cancelAmcContract, createAmcContract} from './amc.service';
import {listAmcLeads} from './amcLeads.service';
import {
  createAmcPlan,
  listAmcPlans,
  readAmcPlan,
  updateAmcPlan,
} from './amcPlans.service';

export function amcRoutes(app: FastifyInstance): void {
  route(app, amcEndpoints.list, (context, {query}) =>
    listAmcContracts(context, query),
  );
  route(app, amcEndpoints.get, (context, {params}) =>
    readAmcContract(context, params.id),
  );
  route(app, amcEndpoints.create, (context, {body}) =>
    createAmcContract(context, body),
  );
  route(app, amcEndpoints.cancel, (context, {params, body}) =>
    cancelAmcContract(context, params.id, body.reason),
  );
  route(app, amcEndpoints.leads, (context, {query}) =>
    listAmcLeads(context, query),
  );

  route(app, amcPlanEndpoints.list, (context, {query}) =>
    listAmcPlans(context, query),
  );
  route(app, amcPlanEndpoints.get, (context, {params}) =>
    readAmcPlan(context, params.id),
  );
  route(app, amcPlanEndpoints.create, (context, {body}) =>
    createAmcPlan(context, body),
  );
  route(app, amcPlanEndpoints.update, (context, {params, body}) =>
    updateAmcPlan(context, params.id, body),
  );
}
