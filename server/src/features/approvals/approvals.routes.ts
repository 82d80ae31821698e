import {approvalEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {countApprovalQueues, listComplaintQueue} from './approvals.service';
import {readComplaintReview} from './review.service';

export function registerApprovalRoutes(app: FastifyInstance): void {
  route(app, approvalEndpoints.getCounts, countApprovalQueues);
  route(app, approvalEndpoints.listComplaints, (context, {query}) =>
    listComplaintQueue(context, query),
  );
  route(app, approvalEndpoints.getReview, (context, {params}) =>
    readComplaintReview(context, params.id),
  );
}
