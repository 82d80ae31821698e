import swagger from '@fastify/swagger';
import {can, ROLES, type Endpoint} from '@pumpsetu/domain';
import {toJsonSchema} from '@valibot/to-json-schema';
import type {FastifyInstance, FastifySchema} from 'fastify';
import type {GenericSchema} from 'valibot';
import {ERROR_RESPONSES, addErrorResponseRefs} from './openApiErrors';

const BINARY = {type: 'string', format: 'binary'};

// OpenAPI 3.0's `nullable` also keeps the serializer off its slow `anyOf` path.
function jsonSchema(schema: GenericSchema): object {
  return toJsonSchema(schema, {
    target: 'openapi-3.0',
    typeMode: 'input',
    errorMode: 'ignore',
  });
}

export function describeEndpoint({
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
    summary,
    ...(access !== 'public' && {
      description: `Roles: ${ROLES.filter(role => can(role, access)).join(', ')}`,
      security: [{bearer: []}],
    }),
    ...(params && {params: jsonSchema(params)}),
    ...(query && {querystring: jsonSchema(query)}),
    ...(body && {body: jsonSchema(body)}),
    ...(upload && {
      consumes: ['multipart/form-data'],
      body: {type: 'object', properties: {file: BINARY}},
    }),
    ...(idempotent && {
      headers: {
        type: 'object',
        properties: {'Idempotency-Key': {type: 'string'}},
      },
    }),
    response: {200: response === 'file' ? BINARY : jsonSchema(response)},
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  // Request schemas are here for the document; `route` checks input with valibot.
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
