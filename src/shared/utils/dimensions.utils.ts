import {Dimensions} from 'react-native';

/** Returns the unsubscribe function. */
export function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}
