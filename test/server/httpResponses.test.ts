import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {fromRoot} from '../../server/src/paths';
import {ok, refused} from '../support/caller';
import {runWithDatabaseUnavailable} from '../support/databaseFaults';
import {startTestServer} from '../support/testServer';

const server = await startTestServer(
  {LOG_LEVEL: 'silent'},
  {webRoot: fromRoot('public')},
);
after(server.stop);
const {anonymous} = server;
const ho = await server.createUser('ho');

test('requests return a coded 503 only while the database is unavailable', async () => {
  const requestSenders = [
    () => anonymous.get('/health'),
    () => ho.get('/me'),
    () => ho.patch('/me', {language: 'en'}),
    () => anonymous.post('/auth/login', ho),
    () => anonymous.post('/auth/refresh', ho),
    () => anonymous.post('/auth/logout'),
  ];
  await runWithDatabaseUnavailable(server.databaseUrl, async () => {
    for (const sendRequest of requestSenders) {
      const response = sendRequest();
      await refused(response, 503, 'service_unavailable');
      assert.equal((await response).headers.get('retry-after'), '5');
    }
  });
  for (const sendRequest of requestSenders) {
    await ok(sendRequest());
  }
});

test('gzip applies only to long responses for clients that accept it', async () => {
  await Promise.all(Array.from({length: 30}, () => server.createBranch()));
  async function getEncoding(path, acceptEncoding) {
    const {headers} = await ho.get(path, {'accept-encoding': acceptEncoding});
    return headers.get('content-encoding');
  }
  assert.equal(await getEncoding('/admin/branches', 'gzip'), 'gzip');
  assert.equal(await getEncoding('/admin/branches', 'identity'), null);
  assert.equal(await getEncoding('/me', 'gzip'), null);
});

test("the web app's content policy allows only same-origin scripts and does not force HTTPS", async () => {
  for (const path of ['/app/', '/app/admin/users']) {
    const {headers} = await anonymous.get(path);
    const policy = headers.get('content-security-policy')!;
    assert.match(policy, /script-src 'self' 'wasm-unsafe-eval';/);
    assert.match(policy, /frame-ancestors 'none'/);
    assert.doesNotMatch(policy, /upgrade-insecure-requests|https:|\*/);
  }
});

test('API responses, errors included, cannot execute in a browser', async () => {
  for (const {headers} of [await ho.get('/me'), await anonymous.get('/me')]) {
    assert.match(headers.get('content-security-policy')!, /default-src 'none'/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
  }
});

test('OpenAPI lists the error codes of each status', async () => {
  const {paths, components} = await ok(anonymous.get('/openapi.json'));
  assert.deepEqual(paths['/admin/users'].post.responses[422], {
    $ref: '#/components/responses/Error422',
  });
  const listCodes = name =>
    components.responses[name].content['application/json'].schema.properties
      .code.enum;
  assert.ok(listCodes('Error422').includes('login_id_taken'));
  assert.deepEqual(listCodes('Error409'), ['already_registered']);
});

test('without a code sender, forgot password reports no channel', async () => {
  assert.deepEqual(await ok(anonymous.get('/auth/forgot-password')), {
    channel: null,
  });
  await refused(
    anonymous.post('/auth/forgot-password', {loginId: ho.loginId}),
    422,
    'code_sender_missing',
  );
});
