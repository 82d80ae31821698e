import {useRef, useState} from 'react';
import {useTranslator} from '../../i18n';
import {showToast} from '../components/ui/Toast';

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): Promise<void>;
  busy: boolean;
}

/** Work behind a button: it ignores a double tap, and a failure is always shown. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const {errorText} = useTranslator();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      showToast(errorText(error), 'failure');
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {run, busy};
}
