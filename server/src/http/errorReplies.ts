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
import {isDatabaseUnavailable} from '../db/connectionErrors';

const UNAVAILABLE_RETRY_SECONDS = 5;

function languageOf(request: FastifyRequest): Language {
  const asked = request.headers['accept-language']?.slice(0, 2);
  return (
    request.actor?.language ??
    LANGUAGES.find(language => language === asked) ??
    'en'
  );
}

// A query error's message quotes its values, which may be passwords or mobiles.
// Other messages may contain a mobile or a reset code, so runs of 5 or more digits are removed.
function redactError(error: FastifyError): object {
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  const code = (error.cause as FastifyError | undefined)?.code ?? error.code;
  return error instanceof DrizzleQueryError
    ? {code, query: error.query, frames}
    : {code, message: error.message?.replace(/\d{5,}/g, '…'), frames};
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
    {route: request.routeOptions.url, ...redactError(error)},
    'request failed',
  );
  return isDatabaseUnavailable(error)
    ? new AppError('service_unavailable', {
        retryAfter: UNAVAILABLE_RETRY_SECONDS,
      })
    : new AppError('server_fault');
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
  if (refusal.details?.retryAfter) {
    reply.header('retry-after', refusal.details.retryAfter);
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
