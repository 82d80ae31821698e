import {useSyncExternalStore} from 'react';
import {
  isOnline,
  subscribeToConnection,
} from '../../../services/api/connection';

export function useOnline(): boolean {
  return useSyncExternalStore(subscribeToConnection, isOnline);
}
