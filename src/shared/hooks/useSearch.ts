import {debounce} from 'lodash-es';
import {useEffect, useMemo, useState} from 'react';
import {SEARCH_DELAY_MS} from '../../config';

export interface Search {
  typed: string;
  setTyped(typed: string): void;
  /** What to search for, once typing has paused. */
  q: string;
}

export function useSearch(initial = ''): Search {
  const [typed, setTyped] = useState(initial);
  const [q, setQ] = useState(initial);
  const settle = useMemo(() => debounce(setQ, SEARCH_DELAY_MS), []);

  useEffect(() => {
    settle(typed.trim());
    return () => settle.cancel();
  }, [settle, typed]);

  return {typed, setTyped, q};
}
