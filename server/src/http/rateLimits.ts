import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import {AppError, dayInIndia, field} from '@pumpsetu/domain';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import * as v from 'valibot';
import {consumeSerialQuota} from '../features/auth/serialQuota';

// Unauthenticated requests are keyed by IP address, which carrier NAT shares among many phones.
const SHARED_ADDRESS_FACTOR = 5;

/** Relies on every endpoint naming these inputs `serial` or `serials`. */
function listRequestedSerials({params, query, body}: FastifyRequest): string[] {
  const inputs = [params, query, body] as (Record<string, unknown> | null)[];
  return inputs
    .flatMap(input => [input?.serial ?? [], input?.serials ?? []].flat())
    .map(value => v.safeParse(field.serial, value))
    .flatMap(result => (result.success ? [result.output] : []));
}

export async function registerRateLimits(app: FastifyInstance): Promise<void> {
  const {config, database, clock} = app.dependencies;
  const userLimit = config.RATE_LIMIT_PER_MINUTE;
  if (userLimit === 0) {
    return;
  }

  await app.register(rateLimit, {
    // Runs after authentication (onRequest) and before the body is parsed.
    hook: 'preParsing',
    timeWindow: 60_000,
    cache: 50_000,
    keyGenerator: ({actor, ip}) => actor?.id ?? normalizeIP(ip),
    max: ({actor}) => (actor ? userLimit : userLimit * SHARED_ADDRESS_FACTOR),
    errorResponseBuilder: (_, {ttl}) =>
      new AppError('too_many_requests', {retryAfter: Math.ceil(ttl / 1000)}),
  });

  app.addHook('preHandler', async request => {
    const requestedSerials = request.actor ? listRequestedSerials(request) : [];
    if (request.actor && requestedSerials.length > 0) {
      const now = clock().toISOString();
      await consumeSerialQuota(
        {db: database.db, user: request.actor, now, today: dayInIndia(now)},
        requestedSerials,
      );
    }
  });
}
