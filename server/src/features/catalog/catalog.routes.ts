import {catalogEndpoints, found, partsListedFor} from '@pumpsetu/domain';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {registerRoute} from '../../http/route';
import {updateModel, updatePart} from './catalog.service';
import {getCurrentCatalog, type CatalogCopy} from './catalogCopy';

function sendDownload(
  reply: FastifyReply,
  {catalog, download}: CatalogCopy,
): FastifyReply {
  const {headers} = reply.request;
  const etag = `"${catalog.version}"`;
  reply.headers({etag, vary: 'accept-encoding'});
  if (headers['if-none-match']?.includes(etag)) {
    return reply.status(304).send();
  }
  reply.type('application/json; charset=utf-8');
  return headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(download.gzipped)
    : reply.send(download.json);
}

export function registerCatalogRoutes(app: FastifyInstance): void {
  registerRoute(app, catalogEndpoints.download, async ({db}, {reply}) =>
    sendDownload(reply, await getCurrentCatalog(db)),
  );
  registerRoute(app, catalogEndpoints.models, async ({db}, {query}) =>
    (await getCurrentCatalog(db)).catalog.findModels(query),
  );
  registerRoute(app, catalogEndpoints.model, async ({db}, {params}) =>
    found((await getCurrentCatalog(db)).catalog.model(params.id)),
  );
  registerRoute(app, catalogEndpoints.updateModel, (context, {params, body}) =>
    updateModel(context, params.id, body),
  );
  registerRoute(app, catalogEndpoints.parts, async ({db, user}, {query}) =>
    (await getCurrentCatalog(db)).catalog.findParts({
      ...query,
      ...partsListedFor(user.role),
    }),
  );
  registerRoute(app, catalogEndpoints.part, async ({db}, {params}) =>
    found((await getCurrentCatalog(db)).catalog.part(params.id)),
  );
  registerRoute(app, catalogEndpoints.updatePart, (context, {params, body}) =>
    updatePart(context, params.id, body),
  );
}
