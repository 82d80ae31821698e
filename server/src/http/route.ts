import {
  AppError,
  can,
  dayInIndia,
  parseInput,
  type Endpoint,
  type FileReply,
  type ParsedRequestOf,
  type ReplyOf,
} from '@pumpsetu/domain';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {Db} from '../db/database';
import {authenticateRequest} from '../features/auth/authenticate';
import type {Context, PublicContext} from './context';
import {readUpload, sendFile, type Upload} from './files';
import {writeOnce} from './idempotency';
import {describeEndpoint} from './openApi';
import {SerializedJson} from './serializedJson';

type HandlerInput<E extends Endpoint> = ParsedRequestOf<E> &
  (E extends {upload: object} ? {file: Upload} : unknown) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

type Handler<E extends Endpoint> = (
  context: E['access'] extends 'public' ? PublicContext : Context,
  input: HandlerInput<E>,
) => Promise<ReplyOf<E> | SerializedJson>;

interface RouteOptions {
  /** For a write with slow work to do first, which opens its own transaction after it. */
  ownTransaction?: boolean;
}

/** Treats `?hp=` as an omitted filter. */
function omitEmptyValues(query: object): object {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

async function readInput(
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<object> {
  const {params, query, body, upload} = endpoint;
  return {
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, omitEmptyValues(request.query as object)),
    body: body && parseInput(body, request.body ?? {}),
    file: upload && (await readUpload(request, upload.maxBytes)),
  };
}

/**
 * Serves one endpoint: checks the sign-in and role, parses the input, runs a
 * write as one transaction, and sends only the fields of the response schema.
 */
export function registerRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: Handler<E>,
  options: RouteOptions = {},
): void {
  const {database, clock} = app.dependencies;
  const {method, access} = endpoint;

  app.route({
    method,
    url: endpoint.path,
    schema: describeEndpoint(endpoint),

    // Before the body is read, so that a stranger cannot make us take an upload.
    async onRequest(request) {
      if (access !== 'public') {
        request.actor = await authenticateRequest(request);
        if (!can(request.actor.role, access)) {
          throw new AppError('not_allowed');
        }
      }
    },

    async handler(request, reply) {
      const input = await readInput(endpoint, request);
      const now = clock().toISOString();
      const run = (db: Db): Promise<unknown> =>
        handler(
          {db, now, today: dayInIndia(now), user: request.actor} as Context,
          {...input, request, reply} as HandlerInput<E>,
        );

      reply.header('cache-control', 'no-store');
      let result: unknown;
      if (method === 'GET' || options.ownTransaction) {
        result = await run(database.db);
      } else if (endpoint.idempotent) {
        result = await writeOnce({request, input, now}, run);
      } else {
        result = await database.transaction(run);
      }
      if (result instanceof SerializedJson) {
        return result.sendTo(reply);
      }
      return endpoint.response === 'file'
        ? sendFile(reply, result as FileReply)
        : result;
    },
  });
}
