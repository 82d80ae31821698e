import {newsEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {createPost, listPosts, readPost, updatePost} from './news.service';

export function newsRoutes(app: FastifyInstance): void {
  route(app, newsEndpoints.list, (context, {query}) =>
    listPosts(context, query),
  );
  route(app, newsEndpoints.get, (context, {params}) =>
    readPost(context, params.id),
  );
  route(app, newsEndpoints.create, (context, {body}) =>
    createPost(context, body),
  );
  route(app, newsEndpoints.update, (context, {params, body}) =>
    updatePost(context, params.id, body),
  );
}
