import {
  authEndpoints,
  type Endpoint,
  type Profile,
  type ReplyOf,
  type RequestOf,
} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {TEST_PASSWORD} from '../testLogins';

type ApiRequest<E extends Endpoint> = RequestOf<E> & {formData?: FormData};

/** Calls the API in process, so that demo records pass every business rule. */
export interface DemoUser extends Profile {
  callApi<E extends Endpoint>(
    endpoint: E,
    request: ApiRequest<E>,
  ): Promise<ReplyOf<E>>;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  formData?: FormData;
}

async function injectRequest<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  request: ApiRequest<E>,
  accessToken = '',
): Promise<ReplyOf<E>> {
  const {params = {}, query, body, formData} = request as RequestParts;
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const response = await app.inject({
    method: endpoint.method,
    url,
    query,
    payload: formData ?? body,
    headers: {authorization: `Bearer ${accessToken}`},
  });
  if (response.statusCode !== 200) {
    throw new Error(
      `${endpoint.method} ${url} returned ${response.statusCode}: ${response.body}`,
    );
  }
  return response.json();
}

export async function signInDemoUser(
  app: FastifyInstance,
  loginId: string,
): Promise<DemoUser> {
  const {profile, accessToken} = await injectRequest(
    app,
    authEndpoints.signIn,
    {
      body: {loginId, password: TEST_PASSWORD},
    },
  );
  return {
    ...profile,
    callApi: (endpoint, request) =>
      injectRequest(app, endpoint, request, accessToken),
  };
}
