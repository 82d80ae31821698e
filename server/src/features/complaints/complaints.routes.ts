import {complaintEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {assignComplaint, listStationOptions} from './assignment.service';
import {
  acceptComplaint,
  cancelComplaint,
  findOpenComplaint,
  rateComplaint,
} from './complaints.service';
import {createComplaint} from './createComplaint';
import {readComplaint} from './readComplaint';
import {serializeComplaints} from './serializeComplaints';
import {listWorkQueue} from './workQueue';

export function registerComplaintRoutes(app: FastifyInstance): void {
  route(app, complaintEndpoints.list, (context, {query}) =>
    serializeComplaints(context, query),
  );
  route(app, complaintEndpoints.get, (context, {params}) =>
    readComplaint(context, params.id),
  );
  route(app, complaintEndpoints.create, (context, {body}) =>
    createComplaint(context, body),
  );
  route(app, complaintEndpoints.findOpen, (context, {params}) =>
    findOpenComplaint(context, params.serial),
  );
  route(app, complaintEndpoints.listWorkQueue, (context, {query}) =>
    listWorkQueue(context, query),
  );
  route(app, complaintEndpoints.listStations, (context, {params, query}) =>
    listStationOptions(context, params.id, query),
  );
  route(app, complaintEndpoints.assign, (context, {params, body}) =>
    assignComplaint(context, params.id, body),
  );
  route(app, complaintEndpoints.accept, (context, {params}) =>
    acceptComplaint(context, params.id),
  );
  route(app, complaintEndpoints.cancel, (context, {params}) =>
    cancelComplaint(context, params.id),
  );
  route(app, complaintEndpoints.rate, (context, {params, body}) =>
    rateComplaint(context, params.id, body.rating),
  );
}
