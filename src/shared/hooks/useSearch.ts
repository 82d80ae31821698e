import {debounce} from 'lodash-es';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {SEARCH_DELAY_MS} from '../../config';

export interface Search {
  typed: string;
  setTyped(typed: string): void;
  /** The trimmed value of `typed`, debounced by `SEARCH_DELAY_MS`. */
  q: string;
}

export function useSearch(initial = ''): Search {
  const [inputText, setInputText] = useState(initial);
  const [q, setQ] = useState(initial);
  const debouncedSetQ = useMemo(() => debounce(setQ, SEARCH_DELAY_MS), []);
  useEffect(() => debouncedSetQ.cancel, [debouncedSetQ]);

  // The debounce starts in the handler, so that render time does not extend it.
  const setTyped = useCallback(
    (text: string) => {
      setInputText(text);
      debouncedSetQ(text.trim());
    },
    [debouncedSetQ],
  );

  return {typed: inputText, setTyped, q};
}
