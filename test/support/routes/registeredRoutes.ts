import type {FastifyInstance} from 'fastify';
import {subscribe} from 'node:diagnostics_channel';

export interface RegisteredRoute {
  /** The JSON schema of each query parameter. */
  querySchemas: Record<string, any>;
  bodyFields: string[];
  isIdempotent: boolean;
}

/** Returns a map, keyed by "METHOD /path", that fills as Fastify registers routes. */
export function recordRoutes() {
  const routes = new Map<string, RegisteredRoute>();
  subscribe('fastify.initialization', message => {
    const {fastify} = message as {fastify: FastifyInstance};
    fastify.addHook('onRoute', options => {
      const {querystring, body, headers}: any = options.schema ?? {};
      for (const method of [options.method].flat()) {
        routes.set(`${method} ${options.url}`, {
          querySchemas: querystring?.properties ?? {},
          bodyFields: Object.keys(body?.properties ?? {}),
          isIdempotent: 'Idempotency-Key' in (headers?.properties ?? {}),
        });
      }
    });
  });
  return routes;
}
