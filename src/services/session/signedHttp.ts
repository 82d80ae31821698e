import {AppError} from '@pumpsetu/domain';
import type {AxiosInstance, InternalAxiosRequestConfig} from 'axios';
import {createHttp} from '../api/transport';

interface SignedHttpOptions {
  /** Aborts when the session ends. */
  signal: AbortSignal;
  refreshAccessToken(): Promise<string>;
  onAuthenticationError(error: AppError): Promise<void>;
}

type RequestConfig = InternalAxiosRequestConfig & {isRetry?: boolean};

export function isAuthenticationError(error: unknown): boolean {
  return (
    error instanceof AppError &&
    (error.status === 401 || error.code === 'account_disabled')
  );
}

/** The HTTP client of one session: it adds the bearer token and, on a 401, refreshes once. */
export function createSignedHttp(
  initialToken: string | undefined,
  {signal, refreshAccessToken, onAuthenticationError}: SignedHttpOptions,
): AxiosInstance {
  const http = createHttp();
  let authorization = initialToken && `Bearer ${initialToken}`;
  let pendingRefresh: Promise<void> | undefined;

  // A late response, or a request that awaits a refresh, must never reach the next user.
  function assertSessionActive(): void {
    if (signal.aborted) {
      throw new AppError('not_signed_in');
    }
  }

  async function handleError(error: unknown): Promise<never> {
    if (!signal.aborted && isAuthenticationError(error)) {
      await onAuthenticationError(error as AppError);
    }
    throw error;
  }

  function refreshAuthorization(): Promise<void> {
    pendingRefresh ??= refreshAccessToken()
      .then(token => {
        authorization = `Bearer ${token}`;
      }, handleError)
      .finally(() => (pendingRefresh = undefined));
    return pendingRefresh;
  }

  http.interceptors.request.use(async config => {
    assertSessionActive();
    if (!authorization) {
      await refreshAuthorization();
      assertSessionActive();
    }
    config.headers.Authorization = authorization;
    return config;
  });

  http.interceptors.response.use(async response => {
    assertSessionActive();
    const config: RequestConfig = response.config;
    if (response.status === 403 && response.data?.code === 'account_disabled') {
      return handleError(new AppError('account_disabled'));
    }
    // A 401 that is not JSON comes from a proxy or a captive portal.
    if (
      response.status !== 401 ||
      !String(response.headers['content-type']).includes('json')
    ) {
      return response;
    }
    if (config.isRetry) {
      return handleError(new AppError('not_signed_in'));
    }
    if (config.headers.Authorization === authorization) {
      authorization = undefined;
    }
    const retryConfig: RequestConfig = {...config, isRetry: true};
    return http.request(retryConfig);
  });

  return http;
}
