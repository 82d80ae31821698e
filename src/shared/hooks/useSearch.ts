import {debounce} from 'lodash-es';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import {SEARCH_DELAY_MS} from '../../config';

export interface Search {
  textStore: StoreApi<string>;
  setText(text: string): void;
  /** The trimmed text, debounced by `SEARCH_DELAY_MS`. */
  q: string;
}

/** Re-renders its caller when `q` changes, not on every keystroke. */
export function useSearch(initialText = ''): Search {
  const [textStore] = useState(() => createStore(() => initialText));
  const [q, setQ] = useState(initialText);
  const debouncedSetQ = useMemo(() => debounce(setQ, SEARCH_DELAY_MS), []);
  useEffect(() => debouncedSetQ.cancel, [debouncedSetQ]);

  const setText = useCallback(
    (text: string) => {
      textStore.setState(text);
      debouncedSetQ(text.trim());
    },
    [textStore, debouncedSetQ],
  );

  return {textStore, setText, q};
}

/** The text of `search` before the debounce. Re-renders its caller on every keystroke. */
export function useSearchText(search: Search): string {
  return useStore(search.textStore);
}
