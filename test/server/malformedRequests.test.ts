import fc from 'fast-check';
import {mapValues} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {ACCESS_TABLE, type AccessRow} from '../support/routes/accessTable';
import {assertCodedError, assertHandled} from '../support/routes/assertHandled';
import {
  buildUrl,
  sendRequest,
  type RouteRequest,
} from '../support/routes/routeRequest';
import {startScenario} from '../support/routes/scenario';
import {buildValidRequest} from '../support/routes/validRequests';
import {holds} from '../support/seeded';

const scenario = await startScenario();
const {server, routes, owners} = scenario;
after(server.stop);

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

type RawBody = [contentType: string, payload: string | Buffer];

const UNREADABLE_BODIES: RawBody[] = [
  [JSON_TYPE, '{"serial": '],
  [JSON_TYPE, '{"__proto__": {"role": "ho"}}'],
  [JSON_TYPE, Buffer.from([0xff, 0xfe, 0x00])],
  [JSON_TYPE, JSON.stringify({padding: 'x'.repeat(2 ** 20)})],
  ['application/xml', '<sale/>'],
  [';;', '{}'],
];

const NON_OBJECT_BODIES: RawBody[] = [
  [JSON_TYPE, 'null'],
  [JSON_TYPE, '1e999'],
  [JSON_TYPE, '['.repeat(10_000) + ']'.repeat(10_000)],
  ['text/plain', 'text'],
  ['multipart/form-data', 'no boundary'],
  [MULTIPART_TYPE, '--boundary\r\ntruncated'],
];

const PART_HEADERS = [
  'content-disposition: form-data; name="file"',
  'content-disposition: form-data; name="file"\r\ncontent-type: application/json',
  'content-disposition: form-data; name="file"\r\ncontent-type: application/octet-stream',
  'content-disposition: form-data; name="file"; filename=""',
  'content-disposition: form-data; name="file"; filename*=utf-8\'\'a%00%ED%A0%80',
  `content-disposition: form-data; name="file"; filename="${'x'.repeat(9000)}"`,
  'content-disposition: form-data; name="__proto__"; filename="a"',
  'content-disposition: form-data; filename="a"',
  'content-type: image/jpeg',
];

/** Injects the request, because a socket can be reset while an oversize body is still being sent. */
async function sendRawBody(
  row: AccessRow,
  request: RouteRequest,
  [contentType, payload]: RawBody,
) {
  const response = await server.app.inject({
    method: row.method as 'POST',
    url: buildUrl(row.path, request),
    headers: {
      authorization: `Bearer ${owners[row.allowedRole].accessToken}`,
      'content-type': contentType,
    },
    payload,
  });
  const status = response.statusCode;
  return {status, body: status === 200 ? undefined : response.json()};
}

function buildMultipartBody(partHeaders: string, content: Uint8Array | string) {
  return Buffer.concat([
    Buffer.from(`--boundary\r\n${partHeaders}\r\n\r\n`),
    Buffer.from(content),
    Buffer.from('\r\n--boundary--\r\n'),
  ]);
}

const writeRows = ACCESS_TABLE.filter(
  ({method, name}) => method !== 'GET' && routes.has(name),
);

for (const row of writeRows) {
  const {bodyFields, isIdempotent} = routes.get(row.name)!;
  const sender = owners[row.allowedRole];

  test(`${row.name} handles a body that is not a JSON object`, async () => {
    const request = await buildValidRequest(scenario, row);
    for (const body of UNREADABLE_BODIES) {
      assertCodedError(await sendRawBody(row, request, body));
    }
    for (const body of NON_OBJECT_BODIES) {
      assertHandled(await sendRawBody(row, request, body));
    }
  });

  if (bodyFields.length === 0) {
    test(`${row.name} accepts an empty body with any content type`, async () => {
      for (const type of [JSON_TYPE, 'application/x-www-form-urlencoded']) {
        const request = await buildValidRequest(scenario, row);
        const {status} = await sendRawBody(row, request, [type, '']);
        assert.equal(status, 200);
      }
    });
  }

  if (isIdempotent) {
    test(`${row.name} rejects an empty or oversize Idempotency-Key`, async () => {
      const request = await buildValidRequest(scenario, row);
      for (const key of ['', 'k'.repeat(5000)]) {
        const headers = {'idempotency-key': key};
        await refused(
          sendRequest(sender, row, {...request, headers}),
          400,
          'invalid_input',
        );
      }
    });
  }

  if (bodyFields.includes('file')) {
    test(`${row.name} handles malformed part headers`, async () => {
      for (const partHeaders of PART_HEADERS) {
        const request = await buildValidRequest(scenario, row);
        const payload = buildMultipartBody(partHeaders, request.file!);
        assertHandled(
          await sendRawBody(row, request, [MULTIPART_TYPE, payload]),
        );
      }
    });

    test(`${row.name} handles a file with one corrupt byte`, async () => {
      const request = await buildValidRequest(scenario, row);
      const offsets = fc.nat(request.file!.length - 1);
      const property = fc.asyncProperty(
        offsets,
        fc.nat(255),
        async (offset, byte) => {
          const file = Buffer.from(request.file!);
          file[offset] = byte;
          assertHandled(await sendRequest(sender, row, {...request, file}));
        },
      );
      await holds(property, 40);
    });
  }
}

test('every GET route handles a malformed query string', async () => {
  const queries = [
    'q=%ED%A0%80%',
    '__proto__=1&constructor=1',
    'page=1&page=2&q[]=a',
  ];
  for (const row of ACCESS_TABLE.filter(({method}) => method === 'GET')) {
    const url = buildUrl(row.path, await buildValidRequest(scenario, row));
    for (const query of queries) {
      assertHandled(await owners[row.allowedRole].get(`${url}&${query}`));
    }
  }
});

test('every GET route treats an empty query parameter as omitted', async () => {
  for (const row of ACCESS_TABLE.filter(({method}) => method === 'GET')) {
    const {querySchemas} = routes.get(`GET ${row.path}`)!;
    const request = await buildValidRequest(scenario, row);
    const query = {...mapValues(querySchemas, () => ''), ...request.query};
    await ok(sendRequest(owners[row.allowedRole], row, {...request, query}));
  }
});

test('a malformed or unknown path gets a coded error', async () => {
  for (const path of [
    '/serials/%ED%A0%80',
    '/serials/%',
    '/app/static/%00',
    '/unknown',
  ]) {
    assertCodedError(await owners.ho.get(path));
  }
});

test('a URL above the header size limit gets a coded error', async () => {
  await refused(
    owners.ho.get(`/sales?q=${'x'.repeat(20_000)}`),
    413,
    'request_too_large',
  );
});

test('a malformed bearer token or cookie gets 401', async () => {
  for (const token of ['', 'a.b.c', '%00.%.', 'x'.repeat(5000)]) {
    const headers = {
      authorization: `Bearer ${token}`,
      cookie: `pumpsetu_refresh=${token}`,
    };
    await refused(server.anonymous.get('/me', headers), 401, 'not_signed_in');
    await refused(
      server.anonymous.post('/auth/refresh', {}, headers),
      401,
      'not_signed_in',
    );
  }
});
