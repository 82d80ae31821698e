import {useEffect, useState} from 'react';

const INPUT_DELAY_MS = 350;

/**
 * Returns false for INPUT_DELAY_MS after mount, so that the second click of a
 * double click cannot act on the record that has just replaced the last one.
 */
export function useInputDelay(): boolean {
  const [isInputEnabled, setIsInputEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsInputEnabled(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isInputEnabled;
}
