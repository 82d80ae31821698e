import {jobEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {
  approveEstimate,
  rejectEstimate,
  submitEstimate,
} from './estimates.service';
import {readJobCard} from './jobs.queries';
import {saveJobCard, updateJobCard} from './jobs.service';

export function registerJobRoutes(app: FastifyInstance): void {
  registerRoute(app, jobEndpoints.get, (context, {params}) =>
    readJobCard(context, params.id),
  );
  registerRoute(app, jobEndpoints.create, (context, {body}) =>
    saveJobCard(context, body.complaintId, body),
  );
  registerRoute(app, jobEndpoints.update, (context, {params, body}) =>
    updateJobCard(context, params.id, body),
  );
  registerRoute(app, jobEndpoints.submit, (context, {params}) =>
    submitEstimate(context, params.id),
  );
  registerRoute(app, jobEndpoints.approve, (context, {params, body}) =>
    approveEstimate(context, params.id, body),
  );
  registerRoute(app, jobEndpoints.reject, (context, {params, body}) =>
    rejectEstimate(context, params.id, body),
  );
}
