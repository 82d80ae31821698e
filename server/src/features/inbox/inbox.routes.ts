import {inboxEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {listNotices, markAllRead, markRead} from './inbox.service';

export function registerInboxRoutes(app: FastifyInstance): void {
  registerRoute(app, inboxEndpoints.list, (context, {query}) =>
    listNotices(context, query),
  );
  registerRoute(app, inboxEndpoints.markRead, (context, {params}) =>
    markRead(context, params.id),
  );
  registerRoute(app, inboxEndpoints.markAllRead, async context => {
    await markAllRead(context);
    return {ok: true};
  });
}
