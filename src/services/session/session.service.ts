import {
  AppError,
  Profile,
  type Credentials,
  type Language,
} from '@pumpsetu/domain';
import {authApi} from '../api/endpoints/auth.api';
import {queryClient} from '../api/queryClient';
import {services} from '../services';
import {storedValue} from '../storage/storage.service';
import {adoptLanguage, restoreLanguage} from './language.service';
import {useSession} from './session.store';
import {createSignedHttp} from './signedHttp';

const savedProfile = storedValue('session/profile', Profile);

export async function keepProfile(profile: Profile): Promise<void> {
  useSession.setState({profile});
  await savedProfile.write(profile);
}

async function forgetSignIn(endedBy?: AppError): Promise<void> {
  useSession.setState({profile: undefined, http: undefined, endedBy});
  queryClient.clear();
  await savedProfile.remove();
}

function beginSignIn(profile: Profile, accessToken?: string): void {
  const {keystore} = services();
  const isCurrent = (): boolean => useSession.getState().http === http;
  const http = createSignedHttp(accessToken, {
    isCurrent,
    onRefused: forgetSignIn,
    async refresh() {
      const renewed = await authApi.refresh({
        body: {refreshToken: await keystore.read()},
      });
      // Another tab of this browser may have signed in as someone else.
      if (!isCurrent() || renewed.profile.id !== profile.id) {
        throw new AppError('not_signed_in');
      }
      if (renewed.refreshToken) {
        await keystore.write(renewed.refreshToken);
      }
      await keepProfile(renewed.profile);
      return renewed.accessToken;
    },
  });
  useSession.setState({profile, http, endedBy: undefined});
}

/** Opens the app as its last user, without waiting for the network. */
export async function restoreSession(): Promise<void> {
  try {
    const [profile] = await Promise.all([
      savedProfile.read(),
      restoreLanguage(),
    ]);
    // The profile decides, not the token: an iPhone's keychain outlives an uninstall.
    if (profile) {
      beginSignIn(profile);
    }
  } finally {
    useSession.setState({ready: true});
  }
}

export async function signIn(
  credentials: Credentials,
  language?: Language,
): Promise<void> {
  const {keystore} = services();
  const {accessToken, refreshToken, profile} = await authApi.signIn({
    body: {...credentials, language, cookie: keystore.usesCookie},
  });
  if (refreshToken) {
    await keystore.write(refreshToken);
  }
  await savedProfile.write(profile);
  await adoptLanguage(profile.language);
  beginSignIn(profile, accessToken);
}

export async function signOut(): Promise<void> {
  const {keystore} = services();
  await forgetSignIn();
  await authApi.signOut({body: {refreshToken: await keystore.read()}});
  await keystore.clear();
}
