import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok} from '../support/caller';
import {recordRoutes} from '../support/routes/registeredRoutes';
import {startTestServer} from '../support/testServer';

const routes = recordRoutes();
const server = await startTestServer();
after(server.stop);

const {paths} = await ok(server.anonymous.get('/openapi.json'));
const operations = Object.entries<object>(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    route: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ...operation,
  })),
);

function listRoutesContaining(jsonText: string): string[] {
  return operations
    .filter(operation => JSON.stringify(operation).includes(jsonText))
    .map(operation => operation.route);
}

test('the document describes every API route', () => {
  const expectedRoutes = [...routes.keys()].filter(
    route => !route.startsWith('HEAD') && route !== 'GET /openapi.json',
  );
  const describedRoutes = operations
    .filter(({summary, responses}) => summary && responses[200].content)
    .map(operation => operation.route);
  assert.deepEqual(describedRoutes.sort(), expectedRoutes.sort());
});

test('every operation has a unique operationId', () => {
  const operationIds = new Set(operations.map(({operationId}) => operationId));
  assert.equal(operationIds.size, operations.length);
  assert.ok(operationIds.has('getJobCardsById'));
});

test('no schema has the empty `required` that OpenAPI 3.0 forbids', () => {
  assert.deepEqual(listRoutesContaining('"required":[]'), []);
});

test('no field has an empty schema', () => {
  assert.deepEqual(listRoutesContaining(':{}'), []);
});

test('a file response is not described as JSON', () => {
  const {content} = paths['/media/{id}'].get.responses[200];
  assert.deepEqual(Object.keys(content), ['*/*']);
});

test('parameters state their limits and formats', () => {
  const findSchema = (name: string) =>
    paths['/sales'].get.parameters.find(parameter => parameter.name === name)
      .schema;
  assert.equal(findSchema('size').maximum, 200);
  assert.equal(findSchema('from').format, 'date');
});
