import {AppError, ERRORS, type ErrorCode} from '@pumpsetu/domain';

const STATUS_DESCRIPTIONS = {
  400: 'The request is malformed; `fields` names each invalid field',
  401: 'Not signed in',
  403: 'Not allowed, or the account is disabled',
  404: 'No such record',
  409: 'A second sale or warranty; `details.holder` has a name and a masked mobile',
  413: 'The body or file is too large',
  422: 'The request violates a business rule',
  429: 'Too many requests; wait for the seconds in Retry-After',
  500: 'Internal server error',
  503: 'The database is unavailable; retry after the seconds in Retry-After',
};
const WRITE_ONLY_STATUSES = ['409', '413'];

const PROBLEM_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: {type: 'string'},
    message: {type: 'string', description: "In the user's language"},
    details: {type: 'object', additionalProperties: true},
  },
};

function buildErrorSchema(status: number): object {
  const codes = (Object.keys(ERRORS) as ErrorCode[]).filter(
    code => new AppError(code).status === status,
  );
  return {
    ...PROBLEM_SCHEMA,
    properties: {
      ...PROBLEM_SCHEMA.properties,
      code: {type: 'string', enum: codes},
      fields: {type: 'object', additionalProperties: PROBLEM_SCHEMA},
    },
  };
}

/** `components.responses`: one response per status, listing its error codes. */
export const ERROR_RESPONSES = Object.fromEntries(
  Object.entries(STATUS_DESCRIPTIONS).map(([status, description]) => [
    `Error${status}`,
    {
      description,
      content: {'application/json': {schema: buildErrorSchema(Number(status))}},
    },
  ]),
);

type Operations = Record<string, {responses: Record<string, object>}>;

/** Added to the document only: in route schemas, Fastify would compile a serializer for each. */
export function addErrorResponseRefs(paths: object = {}): void {
  for (const operations of Object.values(paths) as Operations[]) {
    for (const [method, {responses}] of Object.entries(operations)) {
      for (const status of Object.keys(STATUS_DESCRIPTIONS)) {
        if (method !== 'get' || !WRITE_ONLY_STATUSES.includes(status)) {
          responses[status] = {$ref: `#/components/responses/Error${status}`};
        }
      }
    }
  }
}
