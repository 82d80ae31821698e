import {amcEndpoints, amcPlanEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listAmcContracts, readAmcContract} from './amc.queries';
import {cancelAmcContract, createAmcContract} from './amc.service';
import {listAmcLeads} from './amcLeads.service';
import {
  createAmcPlan,
  listAmcPlans,
  readAmcPlan,
  updateAmcPlan,
} from './amcPlans.service';

export function registerAmcRoutes(app: FastifyInstance): void {
  registerRoute(app, amcEndpoints.list, (context, {query}) =>
    listAmcContracts(context, query),
  );
  registerRoute(app, amcEndpoints.get, (context, {params}) =>
    readAmcContract(context, params.id),
  );
  registerRoute(app, amcEndpoints.create, (context, {body}) =>
    createAmcContract(context, body),
  );
  registerRoute(app, amcEndpoints.cancel, (context, {params, body}) =>
    cancelAmcContract(context, params.id, body.reason),
  );
  registerRoute(app, amcEndpoints.leads, (context, {query}) =>
    listAmcLeads(context, query),
  );

  registerRoute(app, amcPlanEndpoints.list, (context, {query}) =>
    listAmcPlans(context, query),
  );
  registerRoute(app, amcPlanEndpoints.get, (context, {params}) =>
    readAmcPlan(context, params.id),
  );
  registerRoute(app, amcPlanEndpoints.create, (context, {body}) =>
    createAmcPlan(context, body),
  );
  registerRoute(app, amcPlanEndpoints.update, (context, {params, body}) =>
    updateAmcPlan(context, params.id, body),
  );
}
