import swagger from '@fastify/swagger';
import {can, Done, ROLES, type Endpoint} from '@pumpsetu/domain';
import type {FastifyInstance, FastifySchema} from 'fastify';
import {ERROR_RESPONSES, addErrorResponseRefs} from './openApiErrors';
import {toOpenApiSchema} from './toOpenApiSchema';

const BINARY = {type: 'string', format: 'binary'};

/** `GET /job-cards/:id` gives `getJobCardsById`. */
function buildOperationId(method: string, path: string): string {
  const words = path.replace(/:/g, 'by-').split(/\W+/);
  return (
    method.toLowerCase() +
    words.map(word => word.charAt(0).toUpperCase() + word.slice(1)).join('')
  );
}

export function describeEndpoint({
  method,
  path,
  summary,
  access,
  params,
  query,
  body,
  upload,
  idempotent,
  response,
}: Endpoint): FastifySchema {
  return {
    operationId: buildOperationId(method, path),
    tags: path.split('/').slice(1, 2),
    summary,
    ...(access !== 'public' && {
      description: `Roles: ${ROLES.filter(role => can(role, access)).join(', ')}`,
      security: [{bearer: []}],
    }),
    ...(params && {params: toOpenApiSchema(params)}),
    ...(query && {querystring: toOpenApiSchema(query)}),
    ...(body && {body: toOpenApiSchema(body)}),
    ...(upload && {
      consumes: ['multipart/form-data'],
      body: {type: 'object', required: ['file'], properties: {file: BINARY}},
    }),
    ...(idempotent && {
      headers: {
        type: 'object',
        properties: {'Idempotency-Key': {type: 'string'}},
      },
    }),
    ...(response === 'file' && {produces: ['*/*']}),
    response: {200: response === 'file' ? BINARY : toOpenApiSchema(response)},
  };
}

export const HEALTH_SCHEMA = describeEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  access: 'public',
  response: Done,
});

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  // Request schemas are here for the document; `registerRoute` checks input with valibot.
  app.setValidatorCompiler(() => () => true);
  await app.register(swagger, {
    openapi: {
      info: {title: 'PumpSetu API', version: '1'},
      components: {
        securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
        responses: ERROR_RESPONSES,
      },
    },
    transformObject(documents) {
      const document =
        'openapiObject' in documents
          ? documents.openapiObject
          : documents.swaggerObject;
      addErrorResponseRefs(document.paths);
      return document;
    },
  });
  app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
}
