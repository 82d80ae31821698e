import {difference} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  ACCESS_TABLE,
  CALLER_COLUMNS,
  type AccessRow,
} from '../support/routes/accessTable';
import {sendRequest, type RouteRequest} from '../support/routes/routeRequest';
import {startScenario} from '../support/routes/scenario';
import {
  buildValidRequest,
  REQUEST_BUILDERS,
} from '../support/routes/validRequests';

const scenario = await startScenario();
after(scenario.server.stop);

const callers = CALLER_COLUMNS.map(({group, role}) =>
  role ? scenario[group][role] : scenario.server.anonymous,
);

// Fastify adds a HEAD route for each GET route.
const rows = ACCESS_TABLE.flatMap(row =>
  row.method === 'GET' ? [row, {...row, method: 'HEAD'}] : [row],
);

function labelStatuses(statuses: number[]) {
  return CALLER_COLUMNS.map(
    ({group, role}, index) => `${group} ${role ?? ''}: ${statuses[index]}`,
  );
}

async function listStatuses(row: AccessRow) {
  const statuses: number[] = [];
  let request: RouteRequest | undefined;
  for (const caller of callers) {
    request ??= await buildValidRequest(scenario, row);
    const {status} = await sendRequest(caller, row, request);
    statuses.push(status);
    if (status === 200) {
      // A successful write consumes its record.
      request = undefined;
    }
  }
  return statuses;
}

test('every registered route has a row in accessTable.txt', () => {
  const tableRoutes = rows.map(({method, path}) => `${method} ${path}`);
  assert.deepEqual(difference([...scenario.routes.keys()], tableRoutes), []);
});

test('every row in accessTable.txt names a registered route', () => {
  const tableRoutes = rows.map(({method, path}) => `${method} ${path}`);
  assert.deepEqual(difference(tableRoutes, [...scenario.routes.keys()]), []);
});

test('every request builder has a row in accessTable.txt', () => {
  const rowNames = rows.map(row => row.name);
  assert.deepEqual(difference(Object.keys(REQUEST_BUILDERS), rowNames), []);
});

for (const row of rows) {
  const title = row.name.replace('GET', row.method);
  test(`${title} returns each caller's expected status`, async () => {
    assert.deepEqual(
      labelStatuses(await listStatuses(row)),
      labelStatuses(row.statuses),
    );
  });
}
