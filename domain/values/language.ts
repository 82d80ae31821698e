export const LANGUAGES = ['en', 'hi', 'gu'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in every language, so that a missing one cannot compile. */
export type Translated = Record<Language, string>;

/** Translated strings by key, for text that both the app and the server show. */
export type Labels = Record<string, Translated>;

export const LANGUAGE_NAMES: Translated = {
  en: 'English',
  hi: 'हिन्दी',
  gu: 'ગુજરાતી',
};

export type Script = 'latin' | 'devanagari' | 'gujarati';

export interface ScriptRun {
  script: Script;
  text: string;
}

// Spaces and joiners stay inside a run, so that its words are shaped together.
const RUN =
  /([\u0900-\u097f](?:[\u0900-\u097f ]|\u200c|\u200d)*)|([\u0a80-\u0aff](?:[\u0a80-\u0aff ]|\u200c|\u200d)*)|[^\u0900-\u097f\u0a80-\u0aff]+/g;

/** Splits text where it needs another font. */
export function scriptRuns(text: string): ScriptRun[] {
  return Array.from(text.matchAll(RUN), ([run, devanagari, gujarati]) => ({
    script: devanagari ? 'devanagari' : gujarati ? 'gujarati' : 'latin',
    text: run,
  }));
}
