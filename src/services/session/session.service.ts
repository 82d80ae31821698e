import {
  AppError,
  type Credentials,
  type Language,
  type Profile,
} from '@pumpsetu/domain';
import {noop} from 'lodash-es';
import {subscribeToSyncTriggers} from '../api/connection';
import {queryClient} from '../api/queryClient';
import {services} from '../services';
import {clearCache, loadCache} from '../storage/userCache';
import {restoreLanguage} from './language.service';
import {
  applyInitialLanguage,
  storedProfile,
  syncProfile,
  updateSessionProfile,
} from './profile.service';
import {useSession} from './session.store';
import {createSignedHttp} from './signedHttp';
import {
  isSignOutPending,
  markSignOutPending,
  refreshTokens,
  requestTokens,
  sendPendingSignOut,
} from './tokens.service';

let sessionController = new AbortController();

/** Aborts the session's requests and clears its in-memory state. */
function closeSession(endedBy?: AppError): void {
  sessionController.abort();
  useSession.setState({profile: undefined, client: undefined, endedBy});
  queryClient.clear();
}

/** Closes the session and removes its stored profile and cache. */
async function deleteSession(endedBy?: AppError): Promise<void> {
  closeSession(endedBy);
  await Promise.allSettled([storedProfile.remove(), clearCache()]);
  services().tabs?.publishChange('session');
}

async function openSession(
  profile: Profile,
  accessToken?: string,
): Promise<void> {
  closeSession();
  sessionController = new AbortController();
  const {signal} = sessionController;
  const http = createSignedHttp(accessToken, {
    signal,
    onAuthenticationError: deleteSession,
    async refreshAccessToken() {
      const response = await refreshTokens(signal);
      // In a browser, another tab's sign-in may have replaced the cookie.
      if (response.profile.id !== profile.id) {
        throw new AppError('not_signed_in');
      }
      await updateSessionProfile(response.profile);
      return response.accessToken;
    },
  });
  await loadCache(profile.id);
  if (!signal.aborted) {
    useSession.setState({profile, client: {http, signal}});
  }
}

/** Opens the stored session, if any, without a network request. */
async function restoreSession(): Promise<void> {
  // The profile decides, not the token: the iOS keychain outlives an uninstall.
  const [profile, isSignedOut] = await Promise.all([
    storedProfile.read().catch(noop),
    isSignOutPending(),
    restoreLanguage(),
  ]);
  if (!profile || isSignedOut) {
    closeSession();
    // Completes a sign-out that was interrupted by a restart.
    await Promise.allSettled([
      isSignedOut && storedProfile.remove(),
      clearCache(),
    ]);
  } else if (profile.id !== useSession.getState().profile?.id) {
    await openSession(profile);
  }
}

/** Restores the session and syncs it with the server and other tabs. Returns the stop function. */
export function startSessionSync(): () => void {
  const restored = restoreSession().then(() =>
    useSession.setState({ready: true}),
  );
  const unsubscribeTabs = services().tabs?.subscribeToChanges(
    'session',
    restoreSession,
  );
  const unsubscribeTriggers = subscribeToSyncTriggers(async () => {
    await restored;
    await (useSession.getState().profile
      ? syncProfile()
      : sendPendingSignOut());
  });
  return () => {
    unsubscribeTabs?.();
    unsubscribeTriggers();
    closeSession();
    useSession.setState({ready: false});
  };
}

export async function signIn(
  credentials: Credentials,
  language?: Language,
): Promise<void> {
  const {accessToken, profile} = await requestTokens(credentials, language);
  // With full storage the session still works until the app closes.
  await storedProfile.write(profile).catch(noop);
  await applyInitialLanguage(profile, language);
  services().tabs?.publishChange('session');
  await openSession(profile, accessToken);
  syncProfile();
}

/** Takes effect locally at once; the server is told now or on reconnect. */
export async function signOut(): Promise<void> {
  await markSignOutPending();
  await deleteSession();
  await sendPendingSignOut();
}
