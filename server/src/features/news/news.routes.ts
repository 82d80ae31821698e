import {newsEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {createPost, listPosts, readPost, updatePost} from './news.service';

export function newsRoutes(app: FastifyInstance): void {
  registerRoute(app, newsEndpoints.list, (context, {query}) =>
    listPosts(context, query),
  );
  registerRoute(app, newsEndpoints.get, (context, {params}) =>
    readPost(context, params.id),
  );
  registerRoute(app, newsEndpoints.create, (context, {body}) =>
    createPost(context, body),
  );
  registerRoute(app, newsEndpoints.update, (context, {params, body}) =>
    updatePost(context, params.id, body),
  );
}
