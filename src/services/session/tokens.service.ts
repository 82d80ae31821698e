import {
  AppError,
  isTransientError,
  type Credentials,
  type Language,
  type SignedIn,
} from '@pumpsetu/domain';
import {noop} from 'lodash-es';
import * as v from 'valibot';
import {authApi} from '../api/endpoints/auth.api';
import {services} from '../services';
import {runExclusive} from '../storage/mutex';
import {createStoredValue} from '../storage/storage.service';

// Browser tabs share one cookie, so every use of the refresh token takes this lock.
const TOKEN_LOCK = 'refreshToken';

const pendingSignOut = createStoredValue(
  'session/pendingSignOut',
  v.literal(true),
);

/** In-memory fallback for `pendingSignOut` when storage fails. */
let isSignOutPendingInMemory = false;
/** In-memory fallback for the refresh token when the keystore fails. */
let unpersistedToken: string | undefined;

async function readRefreshToken(): Promise<string | undefined> {
  try {
    return unpersistedToken ?? (await services().keystore.read());
  } catch {
    throw new AppError('keystore_failed');
  }
}

// After a failed write the previous token stays valid, since its successor is never used.
async function persistRefreshToken({refreshToken}: SignedIn): Promise<void> {
  if (refreshToken) {
    await services()
      .keystore.write(refreshToken)
      .then(() => (unpersistedToken = undefined), noop);
  }
}

/** True when a local sign-out has not reached the server yet. */
export async function isSignOutPending(): Promise<boolean> {
  return (
    isSignOutPendingInMemory ||
    (await pendingSignOut.read().catch(noop)) === true
  );
}

export async function markSignOutPending(): Promise<void> {
  await pendingSignOut
    .write(true)
    .catch(() => (isSignOutPendingInMemory = true));
}

async function revokePendingToken(): Promise<void> {
  if (!(await isSignOutPending())) {
    return;
  }
  const refreshToken = await readRefreshToken().catch(() => undefined);
  await authApi.signOut({body: {refreshToken}}).catch(error => {
    if (isTransientError(error)) {
      throw error;
    }
  });
  isSignOutPendingInMemory = false;
  unpersistedToken = undefined;
  await Promise.allSettled([
    services().keystore.clear(),
    pendingSignOut.remove(),
  ]);
}

/** Sends a pending sign-out to the server. After a transient error it stays pending. */
export function sendPendingSignOut(): Promise<void> {
  return runExclusive(TOKEN_LOCK, revokePendingToken).catch(noop);
}

export function requestTokens(
  credentials: Credentials,
  language: Language | undefined,
): Promise<SignedIn> {
  return runExclusive(TOKEN_LOCK, async () => {
    await revokePendingToken();
    const cookie = services().keystore.usesCookie;
    const response = await authApi.signIn({
      body: {...credentials, language, cookie},
    });
    unpersistedToken = response.refreshToken;
    await persistRefreshToken(response);
    return response;
  });
}

export function refreshTokens(signal: AbortSignal): Promise<SignedIn> {
  return runExclusive(TOKEN_LOCK, async () => {
    const body = {refreshToken: await readRefreshToken()};
    const response = await authApi.refresh({body, signal});
    await persistRefreshToken(response);
    return response;
  });
}
