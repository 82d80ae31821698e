import {LANGUAGES, type Language} from '@pumpsetu/domain';
import {noop} from 'lodash-es';
import * as v from 'valibot';
import {showLanguage} from '../../i18n';
import {createStoredValue} from '../storage/storage.service';

const storedLanguage = createStoredValue(
  'session/language',
  v.picklist(LANGUAGES),
);

export async function restoreLanguage(): Promise<void> {
  showLanguage((await storedLanguage.read().catch(noop)) ?? 'en');
}

/** Switches the UI to `language` and persists it for the next launch. */
export async function setLanguage(language: Language): Promise<void> {
  showLanguage(language);
  await storedLanguage.write(language).catch(noop);
}
