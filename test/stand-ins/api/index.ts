import * as domain from '@pumpsetu/domain';
import {AppError, can, parseInput, type Endpoint} from '@pumpsetu/domain';
import type {
  AxiosAdapter,
  InternalAxiosRequestConfig as RequestConfig,
} from 'axios';
import * as v from 'valibot';
import {buildErrorResponse, buildResponse} from '../network';
import {assertActive, createAccountHandlers} from './accountHandlers';
import {buildRecord} from './buildRecord';
import {createRecordHandlers} from './recordHandlers';
import {createState, type Handlers} from './state';

const ENDPOINTS = Object.entries(domain)
  .filter(([name]) => name.endsWith('Endpoints'))
  .flatMap(([, endpoints]) => Object.values(endpoints) as Endpoint[]);

function matchPath({path}: Endpoint, url = '') {
  return new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
}

function findEndpoint({method, url}: RequestConfig) {
  const matches = ENDPOINTS.filter(
    endpoint =>
      endpoint.method === method?.toUpperCase() && matchPath(endpoint, url),
  );
  // A static path takes precedence over one with parameters.
  return matches.find(({path}) => path === url) ?? matches[0];
}

/**
 * An in-memory API with the real server's paths, permissions and schemas. A GET
 * without a handler returns an empty list or record; add to `handlers` to
 * change that. Inject 401, 403, 409 and timeouts with `createNetwork`.
 */
export function createInMemoryApi() {
  const state = createState();
  const handlers: Handlers = {
    ...createAccountHandlers(state),
    ...createRecordHandlers(state),
  };
  const responsesByKey = new Map<string, unknown>();

  function authorizeRequest({access}: Endpoint, {headers}: RequestConfig) {
    const token = String(headers.Authorization).replace('Bearer ', '');
    const user = state.accessTokens.get(token);
    if (access !== 'public') {
      assertActive(user);
      if (!can(user.role, access)) {
        throw new AppError('not_allowed');
      }
    }
    return user!;
  }

  function handleRequest(config: RequestConfig) {
    const endpoint = findEndpoint(config);
    if (!endpoint || endpoint.response === 'file') {
      throw new AppError('not_found');
    }
    const user = authorizeRequest(endpoint, config);
    const route = `${endpoint.method} ${endpoint.path}`;
    if (!handlers[route] && endpoint.method !== 'GET') {
      throw new Error(`The in-memory API has no handler for ${route}`);
    }
    const idempotencyKey = config.headers['Idempotency-Key'];
    if (responsesByKey.has(idempotencyKey)) {
      return responsesByKey.get(idempotencyKey);
    }
    const fields = handlers[route]?.({
      user,
      params: matchPath(endpoint, config.url)?.groups,
      query: endpoint.query && parseInput(endpoint.query, config.params ?? {}),
      body: endpoint.body && parseInput(endpoint.body, JSON.parse(config.data)),
    });
    const response = v.parse(
      endpoint.response,
      buildRecord(endpoint.response, fields),
    );
    if (idempotencyKey) {
      responsesByKey.set(idempotencyKey, response);
    }
    return response;
  }

  const adapter: AxiosAdapter = async config => {
    try {
      return buildResponse(config, 200, JSON.stringify(handleRequest(config)));
    } catch (error) {
      if (error instanceof AppError) {
        return buildErrorResponse(config, error);
      }
      throw error;
    }
  };

  return {...state, handlers, adapter};
}
