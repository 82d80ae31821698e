import fc from 'fast-check';
import {cloneDeep, get, set} from 'lodash-es';
import {after, test} from 'node:test';
import {crc32} from 'node:zlib';
import {ACCESS_TABLE, type AccessRow} from '../support/routes/accessTable';
import {assertHandled} from '../support/routes/assertHandled';
import {
  createMalformedValues,
  UNKNOWN_ID,
  UNSTORABLE_VALUES,
} from '../support/routes/malformedValues';
import {sendRequest, type RouteRequest} from '../support/routes/routeRequest';
import {startScenario} from '../support/routes/scenario';
import {buildValidRequest} from '../support/routes/validRequests';

const RANDOM_RUNS_PER_FIELD = 6;

const scenario = await startScenario();
const {server, routes, owners} = scenario;
after(server.stop);

/** Lists the dotted path of every value inside `container`, at any depth. */
function listNestedPaths(container: unknown, prefix: string): string[] {
  if (typeof container !== 'object' || container === null) {
    return [];
  }
  return Object.entries(container).flatMap(([key, value]) => [
    `${prefix}.${key}`,
    ...listNestedPaths(value, `${prefix}.${key}`),
  ]);
}

/** Lists the path of each parameter and top-level body field that the route declares. */
function listDeclaredPaths({method, path}: AccessRow): string[] {
  const {querySchemas, bodyFields} = routes.get(`${method} ${path}`)!;
  return [
    ...Array.from(path.matchAll(/:(\w+)/g), ([, name]) => `params.${name}`),
    ...Object.keys(querySchemas).map(name => `query.${name}`),
    ...bodyFields.filter(name => name !== 'file').map(name => `body.${name}`),
  ];
}

function createMutations(request: RouteRequest, fieldPaths: string[]) {
  return fc.oneof(
    ...fieldPaths.map(path =>
      fc.tuple(fc.constant(path), createMalformedValues(get(request, path))),
    ),
  );
}

function listFixedMutations(path: string): [[string, unknown]][] {
  const isIdField = /(\.id|Id)(s\.0)?$/.test(path);
  const values = isIdField
    ? [...UNSTORABLE_VALUES, UNKNOWN_ID]
    : UNSTORABLE_VALUES;
  return values.map(value => [[path, value]]);
}

const rowsWithInput = ACCESS_TABLE.filter(
  row => listDeclaredPaths(row).length > 0,
);

for (const row of rowsWithInput) {
  test(`${row.name} accepts or rejects a mutated field, and never fails`, async () => {
    let validRequest = await buildValidRequest(scenario, row);
    const fieldPaths = [
      ...new Set([
        ...listDeclaredPaths(row),
        ...listNestedPaths(validRequest.body, 'body'),
      ]),
    ];
    const examples = fieldPaths.flatMap(listFixedMutations);

    const property = fc.asyncProperty(
      createMutations(validRequest, fieldPaths),
      async ([path, value]) => {
        const request = set(cloneDeep(validRequest), path, value);
        const response = await sendRequest(
          owners[row.allowedRole],
          row,
          request,
        );
        assertHandled(response);
        if (response.status === 200) {
          // A successful write consumes its record.
          validRequest = await buildValidRequest(scenario, row);
        }
      },
    );
    await fc.assert(property, {
      // A fixed seed per route, so that routes with few fields get different values.
      seed: crc32(row.name),
      examples,
      numRuns: examples.length + fieldPaths.length * RANDOM_RUNS_PER_FIELD,
      unbiased: true,
      endOnFailure: true,
    });
  });
}
