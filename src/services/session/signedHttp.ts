import {AppError} from '@pumpsetu/domain';
import type {AxiosInstance, InternalAxiosRequestConfig} from 'axios';
import {createHttp} from '../api/transport';

interface SignInHooks {
  isCurrent(): boolean;
  /** Gets a new access token. */
  refresh(): Promise<string>;
  onRefused(error: AppError): Promise<void>;
}

type Attempt = InternalAxiosRequestConfig & {repeated?: boolean};

/** The HTTP client of one sign-in: it adds the token and, on a 401, refreshes once. */
export function createSignedHttp(
  firstToken: string | undefined,
  {isCurrent, refresh, onRefused}: SignInHooks,
): AxiosInstance {
  const http = createHttp();
  let bearer = firstToken && `Bearer ${firstToken}`;
  let refreshing: Promise<void> | undefined;

  // A late reply, or a request still waiting, must never reach the next user.
  function ensureCurrent(): void {
    if (!isCurrent()) {
      throw new AppError('not_signed_in');
    }
  }

  async function fail(error: unknown): Promise<never> {
    if (
      isCurrent() &&
      error instanceof AppError &&
      (error.status === 401 || error.code === 'account_disabled')
    ) {
      await onRefused(error);
    }
    throw error;
  }

  function renewToken(): Promise<void> {
    refreshing ??= refresh()
      .then(token => {
        bearer = `Bearer ${token}`;
      }, fail)
      .finally(() => (refreshing = undefined));
    return refreshing;
  }

  http.interceptors.request.use(async config => {
    ensureCurrent();
    if (!bearer) {
      await renewToken();
      ensureCurrent();
    }
    config.headers.Authorization = bearer;
    return config;
  });

  http.interceptors.response.use(async response => {
    ensureCurrent();
    const attempt: Attempt = response.config;
    if (response.status === 403 && response.data?.code === 'account_disabled') {
      return fail(new AppError('account_disabled'));
    }
    // Only our own server's word counts: a proxy or portal may answer 401 too.
    if (
      response.status !== 401 ||
      !String(response.headers['content-type']).includes('json')
    ) {
      return response;
    }
    if (attempt.repeated) {
      return fail(new AppError('not_signed_in'));
    }
    if (attempt.headers.Authorization === bearer) {
      bearer = undefined;
    }
    const repeat: Attempt = {...attempt, repeated: true};
    return http.request(repeat);
  });

  return http;
}
