import assert from 'node:assert/strict';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for a file. */
  body: any;
}

/** Calls the API over HTTP by its documented paths, as a script would. */
export function createApiClient(url: string, accessToken?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ): Promise<Reply> {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...(json && {'content-type': 'application/json'}),
        ...headers,
      },
      body: json ? JSON.stringify(body) : (body as FormData),
    });
    const isJson =
      response.headers.get('content-type')?.includes('json') &&
      response.status !== 304 &&
      method !== 'HEAD';
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    send,
    get: (path: string, headers?: object) =>
      send('GET', path, undefined, headers),
    post: (path: string, body: unknown = {}, headers?: object) =>
      send('POST', path, body, headers),
    put: (path: string, body: unknown) => send('PUT', path, body),
    patch: (path: string, body: unknown) => send('PATCH', path, body),
    upload(path: string, bytes: Uint8Array | string, name: string) {
      const form = new FormData();
      form.append('file', new Blob([Buffer.from(bytes)]), name);
      return send('POST', path, form);
    },
  };
}

/** The body of a call that must succeed. */
export async function ok(call: Promise<Reply>) {
  const {status, body} = await call;
  assert.equal(
    status,
    200,
    status === 200 ? '' : `${status} ${JSON.stringify(body)}`,
  );
  return body;
}

/** The body of a call that must fail in exactly this way. */
export async function refused(
  call: Promise<Reply>,
  status: number,
  code: string,
) {
  const reply = await call;
  assert.deepEqual(
    {status: reply.status, code: reply.body.code},
    {status, code},
  );
  return reply.body;
}
