import {AppError} from '@pumpsetu/domain';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';
import type {Connectivity} from '../../src/services/device/device.types';

/** Handles a request in place of the server; `forward` passes it to the server. */
export type Fault = (
  config: RequestConfig,
  forward: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const MASKED_HOLDER = {name: 'Sample Customer', mobile: '••••••0012'};

export function buildResponse(
  config: RequestConfig,
  status: number,
  data: string,
  contentType = 'application/json',
): AxiosResponse {
  const headers = {'content-type': contentType};
  return {config, status, statusText: '', headers, data};
}

export function buildErrorResponse(config: RequestConfig, error: AppError) {
  const {status, code, message, details, fields} = error;
  const body = JSON.stringify({code, message, details, fields});
  return buildResponse(config, status, body);
}

function createErrorFault(error: AppError): Fault {
  return async config => buildErrorResponse(config, error);
}

async function throwTimeout(config: RequestConfig): Promise<never> {
  throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
}

async function throwNetworkError(config: RequestConfig): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export const FAULTS = {
  401: createErrorFault(new AppError('not_signed_in')),
  403: createErrorFault(new AppError('not_allowed')),
  409: createErrorFault(
    new AppError('already_registered', {holder: MASKED_HOLDER}),
  ),
  429: createErrorFault(new AppError('too_many_requests')),
  500: createErrorFault(new AppError('server_fault')),
  timeout: throwTimeout,
  networkError: throwNetworkError,
  /** The server handles the request, and the client times out. */
  lostResponse: (config, forward) => forward().then(() => throwTimeout(config)),
  captivePortal: async config =>
    buildResponse(config, 200, '<h1>Wi-Fi sign-in</h1>', 'text/html'),
} satisfies Record<string, Fault>;

function getRoute({method, url}: RequestConfig) {
  return `${method?.toUpperCase()} ${url}`;
}

/**
 * A controllable network in front of `server`, which is the in-memory API or a
 * real HTTP adapter. A route is a method and a path, such as `POST /sales`.
 */
export function createNetwork(server: AxiosAdapter) {
  const requests: RequestConfig[] = [];
  const faultsByRoute = new Map<string, Fault[]>();
  const listeners = new Set<(online: boolean) => void>();
  let isOnline = true;
  let isReachable = true;

  const transport: AxiosAdapter = config => {
    if (!isOnline || !isReachable) {
      return throwNetworkError(config);
    }
    requests.push(config);
    const fault = faultsByRoute.get(getRoute(config))?.shift();
    return fault ? fault(config, () => server(config)) : server(config);
  };

  const connectivity: Connectivity = {
    watch(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };

  /** Applies `faults` to the next requests to `route`, one each. */
  function injectFaults(route: string, ...faults: Fault[]) {
    faultsByRoute.set(route, [...(faultsByRoute.get(route) ?? []), ...faults]);
  }

  /** Forwards the next request to `route`, then resolves to a function that releases its response. */
  function deferResponse(route: string) {
    return new Promise<() => void>(onHandled =>
      injectFaults(route, async (_config, forward) => {
        const response = await forward();
        await new Promise<void>(onHandled);
        return response;
      }),
    );
  }

  return {
    transport,
    connectivity,
    injectFaults,
    deferResponse,
    listRequests: (route?: string) =>
      requests.filter(config => !route || getRoute(config) === route),
    /** While false, requests fail although the device reports a connection. */
    setReachable(reachable: boolean) {
      isReachable = reachable;
    },
    setOnline(online: boolean) {
      isOnline = online;
      listeners.forEach(listener => listener(online));
    },
  };
}
