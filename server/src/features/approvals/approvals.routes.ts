import {approvalEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {countApprovalQueues, listComplaintQueue} from './approvals.service';
import {readComplaintReview} from './review.service';

export function registerApprovalRoutes(app: FastifyInstance): void {
  registerRoute(app, approvalEndpoints.getCounts, countApprovalQueues);
  registerRoute(app, approvalEndpoints.listComplaints, (context, {query}) =>
    listComplaintQueue(context, query),
  );
  registerRoute(app, approvalEndpoints.getReview, (context, {params}) =>
    readComplaintReview(context, params.id),
  );
}
