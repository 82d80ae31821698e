import {
  AppError,
  describeProblem,
  LANGUAGES,
  type Language,
  type Problem,
} from '@pumpsetu/domain';
import {DrizzleQueryError} from 'drizzle-orm';
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';

function languageOf(request: FastifyRequest): Language {
  const asked = request.headers['accept-language']?.slice(0, 2);
  return (
    request.actor?.language ??
    LANGUAGES.find(language => language === asked) ??
    'en'
  );
}

// A query error's message quotes its values, which may be passwords or mobiles.
function withoutValues(error: FastifyError): object {
  const frames = error.stack?.split('\n').filter(line => /^\s+at /.test(line));
  return error instanceof DrizzleQueryError
    ? {
        code: (error.cause as FastifyError | undefined)?.code,
        query: error.query,
        frames,
      }
    : {code: error.code, message: error.message, frames};
}

function toAppError(error: FastifyError, request: FastifyRequest): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (error.statusCode && error.statusCode < 500) {
    return new AppError(
      error.statusCode === 413 ? 'request_too_large' : 'malformed_request',
    );
  }
  request.log.error(
    {route: request.routeOptions.url, ...withoutValues(error)},
    'request failed',
  );
  return new AppError('server_fault');
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toAppError(error, request);
  const describe = (problem: Problem): object => ({
    code: problem.code,
    message: describeProblem(problem, languageOf(request)),
    details: problem.details,
  });
  if (refusal.status === 429) {
    reply.header('retry-after', refusal.details?.retryAfter);
  }
  const fields =
    refusal.fields &&
    Object.fromEntries(
      Object.entries(refusal.fields).map(([name, problem]) => [
        name,
        describe(problem),
      ]),
    );
  reply.status(refusal.status).send({...describe(refusal), fields});
}

export function sendCodedErrors(app: FastifyInstance): void {
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new AppError('not_found');
  });
}
