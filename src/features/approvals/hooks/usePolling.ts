import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

const POLL_INTERVAL_MS = 30_000;

/** Calls `reload` every 30 s while `isEnabled` is true and the screen is focused. */
export function usePolling(reload: () => unknown, isEnabled = true): void {
  const isFocused = useIsFocused();
  const handleInterval = useEffectEvent(reload);

  useEffect(() => {
    if (!isFocused || !isEnabled) {
      return undefined;
    }
    const timer = setInterval(() => handleInterval(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, isEnabled]);
}
