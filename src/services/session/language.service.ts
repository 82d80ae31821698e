import {LANGUAGES, type Language} from '@pumpsetu/domain';
import * as v from 'valibot';
import {showLanguage} from '../../i18n';
import {profileApi} from '../api/endpoints/profile.api';
import {storedValue} from '../storage/storage.service';

const savedLanguage = storedValue('session/language', v.picklist(LANGUAGES));

export async function restoreLanguage(): Promise<void> {
  showLanguage((await savedLanguage.read()) ?? 'en');
}

/** Shows a language at once, and keeps it for the next start. */
export async function adoptLanguage(language: Language): Promise<void> {
  showLanguage(language);
  await savedLanguage.write(language);
}

export async function changeProfileLanguage(language: Language): Promise<void> {
  await adoptLanguage(language);
  await profileApi.update({body: {language}});
}
