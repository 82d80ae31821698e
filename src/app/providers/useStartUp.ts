import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {adoptServices, type Services} from '../../services/services';
import {startSessionSync} from '../../services/session';

/** Connects the app to the services that it was handed, and restores the last sign-in. */
export function useStartUp(services: Services): void {
  useEffect(() => {
    adoptServices(services);
    const stopWatching = services.connectivity.watch(online =>
      onlineManager.setOnline(online),
    );
    const foreground = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    const stopSessionSync = startSessionSync();
    return () => {
      stopSessionSync();
      stopWatching();
      foreground.remove();
    };
  }, [services]);
}
