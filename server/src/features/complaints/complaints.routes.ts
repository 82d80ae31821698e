import {complaintEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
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
  registerRoute(app, complaintEndpoints.list, (context, {query}) =>
    serializeComplaints(context, query),
  );
  registerRoute(app, complaintEndpoints.get, (context, {params}) =>
    readComplaint(context, params.id),
  );
  registerRoute(app, complaintEndpoints.create, (context, {body}) =>
    createComplaint(context, body),
  );
  registerRoute(app, complaintEndpoints.findOpen, (context, {params}) =>
    findOpenComplaint(context, params.serial),
  );
  registerRoute(app, complaintEndpoints.listWorkQueue, (context, {query}) =>
    listWorkQueue(context, query),
  );
  registerRoute(
    app,
    complaintEndpoints.listStations,
    (context, {params, query}) => listStationOptions(context, params.id, query),
  );
  registerRoute(app, complaintEndpoints.assign, (context, {params, body}) =>
    assignComplaint(context, params.id, body),
  );
  registerRoute(app, complaintEndpoints.accept, (context, {params}) =>
    acceptComplaint(context, params.id),
  );
  registerRoute(app, complaintEndpoints.cancel, (context, {params}) =>
    cancelComplaint(context, params.id),
  );
  registerRoute(app, complaintEndpoints.rate, (context, {params, body}) =>
    rateComplaint(context, params.id, body.rating),
  );
}
