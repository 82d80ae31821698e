import {mediaEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {storePhoto} from './media.service';
import {readPhoto} from './readPhoto';

export function registerMediaRoutes(app: FastifyInstance): void {
  registerRoute(
    app,
    mediaEndpoints.upload,
    (context, {file}) => storePhoto(context, file.bytes),
    {ownTransaction: true},
  );
  registerRoute(app, mediaEndpoints.get, (context, {params, query}) =>
    readPhoto(context, params.id, query.size),
  );
}
