import {LANGUAGES, Profile, type Language} from '@pumpsetu/domain';
import {isEqual, noop} from 'lodash-es';
import * as v from 'valibot';
import {profileApi} from '../api/endpoints/profile.api';
import {runExclusive} from '../storage/mutex';
import {createStoredValue, type StoredValue} from '../storage/storage.service';
import {setLanguage} from './language.service';
import {useSession} from './session.store';

export const storedProfile = createStoredValue('session/profile', Profile);

/** A language change of `userId` that has not reached the server yet. */
function getPendingLanguage(userId: string): StoredValue<Language> {
  return createStoredValue(
    `session/pendingLanguage/${userId}`,
    v.picklist(LANGUAGES),
  );
}

/** Replaces the signed-in user's profile. Another user's `profile` is ignored. */
export async function updateSessionProfile(profile: Profile): Promise<void> {
  const current = useSession.getState().profile;
  if (current?.id === profile.id && !isEqual(current, profile)) {
    useSession.setState({profile});
    await storedProfile.write(profile).catch(noop);
  }
}

/** Sends `newLanguage` or the pending language, and fetches the profile. Never throws. */
export async function syncProfile(newLanguage?: Language): Promise<void> {
  const {profile, client} = useSession.getState();
  if (!profile || !client) {
    return;
  }
  const pendingLanguage = getPendingLanguage(profile.id);
  const {signal} = client;
  await runExclusive('profile', async () => {
    const language = newLanguage ?? (await pendingLanguage.read().catch(noop));
    const fetched = language
      ? await profileApi.update({body: {language}, signal})
      : await profileApi.get({signal});
    await updateSessionProfile(fetched);
    if (language && language === (await pendingLanguage.read())) {
      await pendingLanguage.remove();
    }
  }).catch(noop);
}

/**
 * Precedence: `signInLanguage` (which the server has already saved to
 * `profile`), then the pending language, then the profile's.
 */
export async function applyInitialLanguage(
  profile: Profile,
  signInLanguage: Language | undefined,
): Promise<void> {
  const pendingLanguage = getPendingLanguage(profile.id);
  if (signInLanguage) {
    await pendingLanguage.remove().catch(noop);
  }
  const language = await pendingLanguage.read().catch(noop);
  await setLanguage(language ?? profile.language);
}

export async function changeProfileLanguage(language: Language): Promise<void> {
  const {profile} = useSession.getState();
  await Promise.allSettled([
    setLanguage(language),
    profile && getPendingLanguage(profile.id).write(language),
  ]);
  syncProfile(language);
}
