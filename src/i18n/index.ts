import 'intl-pluralrules';
import {
  AppError,
  describeProblem,
  formatDay,
  formatInstant,
  formatMonth,
  Holder,
  LANGUAGES,
  type Day,
  type Instant,
  type Language,
  type Problem,
} from '@pumpsetu/domain';
import i18next from 'i18next';
import {mapValues} from 'lodash-es';
import {createContext, useContext} from 'react';
import {initReactI18next} from 'react-i18next';
import * as v from 'valibot';
import type {Translate} from './keys';
import * as messages from './messages';
import type {Messages} from './messageTypes';

export type {TextKey, Translate} from './keys';

const groups: Record<string, Messages> = {...messages};

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      {translation: mapValues(groups, group => mapValues(group, language))},
    ]),
  ),
  // React never reads text as markup.
  interpolation: {escapeValue: false},
});

export function showLanguage(language: Language): void {
  i18next.changeLanguage(language);
}

/** The message of `problem`, followed by the masked holder of an `already_registered` error. */
function formatProblem(problem: Problem, language: Language): string {
  const message = describeProblem(problem, language);
  const holder = problem.details?.holder;
  return v.is(Holder, holder)
    ? `${message} · ${holder.name} · ${holder.mobile}`
    : message;
}

export interface Translator {
  t: Translate;
  language: Language;
  dayText(day: Day): string;
  monthText(month: string): string;
  timeText(instant: Instant): string;
  problemText(problem: Problem): string;
  errorText(error: unknown): string;
}

export function createTranslator(language: Language): Translator {
  return {
    t: i18next.getFixedT(language) as unknown as Translate,
    language,
    dayText: day => formatDay(day, language),
    monthText: month => formatMonth(month, language),
    timeText: instant => formatInstant(instant, language),
    problemText: problem => formatProblem(problem, language),
    errorText: error =>
      formatProblem(
        error instanceof AppError ? error : {code: 'app_fault'},
        language,
      ),
  };
}

export const TranslatorContext = createContext(createTranslator('en'));

/** Returns `t` and the formatters of the current language. */
export function useTranslator(): Translator {
  return useContext(TranslatorContext);
}
