import cookie from '@fastify/cookie';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import {sql} from 'drizzle-orm';
import fastify, {type FastifyInstance} from 'fastify';
import {FEATURE_ROUTES} from './features/routes';
import type {Dependencies} from './http/context';
import {replyWithError, sendCodedErrors} from './http/errorReplies';
import {serveOpenApi} from './http/openApi';
import {serveWebApp} from './http/webApp';

export async function buildApp(
  dependencies: Dependencies,
): Promise<FastifyInstance> {
  const {config, database, webRoot} = dependencies;
  const app = fastify({
    logger: {level: config.LOG_LEVEL},
    frameworkErrors: replyWithError,
  });
  app.decorate('dependencies', dependencies);
  app.decorateRequest('actor', null);
  sendCodedErrors(app);

  await app.register(jwt, {
    secret: config.TOKEN_SECRET,
    sign: {expiresIn: config.ACCESS_TOKEN_SECONDS},
    verify: {cache: 10_000},
  });
  await app.register(cookie);
  await app.register(multipart);
  await serveOpenApi(app);

  app.get('/health', async () => {
    await database.db.execute(sql`select 1`);
    return {ok: true};
  });
  for (const addRoutes of FEATURE_ROUTES) {
    addRoutes(app);
  }
  if (webRoot) {
    await serveWebApp(app, webRoot);
  }
  return app;
}
