import {mediaEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {storePhoto} from './media.service';
import {readPhoto} from './readPhoto';

export function mediaRoutes(app: FastifyInstance): void {
  route(
    app,
    mediaEndpoints.upload,
    (context, {file}) => storePhoto(context, file.bytes),
    {ownTransaction: true},
  );
  route(app, mediaEndpoints.get, (context, {params, query}) =>
    readPhoto(context, params.id, query.size),
  );
}
