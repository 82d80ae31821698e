import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import {sql} from 'drizzle-orm';
import fastify, {type FastifyInstance} from 'fastify';
import {FEATURE_ROUTES} from './features/routes';
import {acceptEmptyBodies} from './http/acceptEmptyBodies';
import {COMPRESSION_OPTIONS} from './http/compression';
import type {Dependencies} from './http/context';
import {replyWithError, sendCodedErrors} from './http/errorReplies';
import {HEALTH_SCHEMA, serveOpenApi} from './http/openApi';
import {registerRateLimits} from './http/rateLimits';
import {replyToClientError} from './http/replyToClientError';
import {addApiSecurityHeaders} from './http/securityHeaders';
import {serveWebApp} from './http/webApp';

async function serveApi(api: FastifyInstance): Promise<void> {
  addApiSecurityHeaders(api);
  acceptEmptyBodies(api);
  await api.register(compress, COMPRESSION_OPTIONS);
  await registerRateLimits(api);

  api.get(
    '/health',
    {schema: HEALTH_SCHEMA, config: {rateLimit: false}},
    async () => {
      await api.dependencies.database.db.execute(sql`select 1`);
      return {ok: true};
    },
  );
  for (const addRoutes of FEATURE_ROUTES) {
    addRoutes(api);
  }
}

export async function buildApp(
  dependencies: Dependencies,
): Promise<FastifyInstance> {
  const {config, logStream, webRoot} = dependencies;
  const app = fastify({
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      serializers: {
        // Logs the route pattern, because the URL may contain a mobile number.
        req: ({method, routeOptions}) => ({method, route: routeOptions.url}),
      },
    },
    trustProxy: config.TRUST_PROXY ?? false,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToClientError,
    // Requests on open connections are still served during shutdown.
    return503OnClosing: false,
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
  await app.register(serveApi);
  if (webRoot) {
    await serveWebApp(app, webRoot);
  }
  return app;
}
