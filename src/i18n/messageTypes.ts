import type {Translated} from '@pumpsetu/domain';

/** One feature's strings. A plural has a `_one` and an `_other` key. */
export type Messages = Record<string, Translated>;
