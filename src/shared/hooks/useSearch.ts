import {debounce} from 'lodash-es';
import {useEffect, useMemo, useRef, useState} from 'react';
import {SEARCH_DELAY_MS} from '../../config';

export interface Search {
  getText(): string;
  setText(text: string): void;
  /** The trimmed text, debounced by `SEARCH_DELAY_MS`. */
  q: string;
}

/** Re-renders its caller when `q` changes, not on every keystroke. */
export function useSearch(initialText = ''): Search {
  const textRef = useRef(initialText);
  const [q, setQ] = useState(initialText);
  const debouncedSetQ = useMemo(() => debounce(setQ, SEARCH_DELAY_MS), []);
  useEffect(() => debouncedSetQ.cancel, [debouncedSetQ]);

  function setText(text: string): void {
    textRef.current = text;
    debouncedSetQ(text.trim());
  }

  return {getText: () => textRef.current, setText, q};
}
