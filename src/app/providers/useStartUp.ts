import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {trackReachability} from '../../services/api/reachability';
import {adoptServices, type Services} from '../../services/services';
import {startSessionSync} from '../../services/session';

/** Installs the injected `services` and restores the stored session. */
export function useStartUp(services: Services): void {
  useEffect(() => {
    adoptServices(services);
    const stopTracking = trackReachability(services);
    const foreground = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    const stopSessionSync = startSessionSync();
    return () => {
      stopSessionSync();
      stopTracking();
      foreground.remove();
    };
  }, [services]);
}
