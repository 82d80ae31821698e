import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {startTestServer} from '../support/testServer';

// 3 requests a minute per user, and so 15 per IP address before sign-in.
const LOW_LIMIT = {RATE_LIMIT_PER_MINUTE: '3'};
const [directServer, proxiedServer] = await Promise.all([
  startTestServer(LOW_LIMIT),
  startTestServer({...LOW_LIMIT, TRUST_PROXY: '127.0.0.1'}),
]);
after(() => Promise.all([directServer.stop(), proxiedServer.stop()]));

async function createRateLimitedUser() {
  const user = await directServer.createUser('ho');
  for (const path of ['/me', '/admin/users', '/admin/branches']) {
    await ok(user.get(path));
  }
  return user;
}

/** Sends 20 unauthenticated requests and counts the 429 responses. */
async function countRejections(server, getForwardedFor) {
  const responses = await Promise.all(
    Array.from({length: 20}, (_, index) =>
      server.anonymous.get('/auth/forgot-password', {
        'x-forwarded-for': getForwardedFor(index),
      }),
    ),
  );
  return responses.filter(({status}) => status === 429).length;
}

test("a user's limit spans all routes and responds with Retry-After", async () => {
  const user = await createRateLimitedUser();
  const response = user.get('/admin/settings');
  const {details} = await refused(response, 429, 'too_many_requests');
  assert.equal(
    (await response).headers.get('retry-after'),
    String(details.retryAfter),
  );
});

test('users at the same IP address have separate limits', async () => {
  await createRateLimitedUser();
  await ok((await directServer.createUser('ho')).get('/me'));
});

test('X-Forwarded-Proto marks cookies Secure only behind a trusted proxy', async () => {
  async function getCookies(server) {
    const {loginId, password} = await server.createUser('ho');
    const {headers} = await server.anonymous.post(
      '/auth/login',
      {loginId, password, cookie: true},
      {'x-forwarded-proto': 'https'},
    );
    return headers.get('set-cookie');
  }
  assert.doesNotMatch(await getCookies(directServer), /Secure/);
  assert.match(await getCookies(proxiedServer), /Secure/);
});

test('with TRUST_PROXY, each forwarded address has its own limit', async () => {
  assert.equal(
    await countRejections(proxiedServer, index => `192.0.2.${index}`),
    0,
  );
});

test('with TRUST_PROXY, addresses that the client prepends are ignored', async () => {
  assert.equal(
    await countRejections(
      proxiedServer,
      index => `192.0.2.${index}, 198.51.100.1`,
    ),
    5,
  );
});

test('GET /health is not rate limited', async () => {
  await Promise.all(
    Array.from({length: 20}, () => ok(directServer.anonymous.get('/health'))),
  );
});

// Last, because it exhausts the loopback address's limit, which sign-in also uses.
test('without TRUST_PROXY, X-Forwarded-For is ignored', async () => {
  assert.ok(
    (await countRejections(directServer, index => `192.0.2.${index}`)) >= 5,
  );
});
