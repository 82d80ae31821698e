import {inboxEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {listNotices, markAllRead, markRead} from './inbox.service';

export function inboxRoutes(app: FastifyInstance): void {
  route(app, inboxEndpoints.list, (context, {query}) =>
    listNotices(context, query),
  );
  route(app, inboxEndpoints.markRead, (context, {params}) =>
    markRead(context, params.id),
  );
  route(app, inboxEndpoints.markAllRead, async context => {
    await markAllRead(context);
    return {ok: true};
  });
}
