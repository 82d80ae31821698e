import type {Translated} from '../values/language';

/** Codes with their sentences. A broken rule answers 422 unless it says otherwise. */
export type ErrorList = Record<string, Translated & {status?: number}>;
