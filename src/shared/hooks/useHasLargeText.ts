import {useSyncExternalStore} from 'react';
import {Dimensions} from 'react-native';
import {subscribeToDimensions} from '../utils/dimensions.utils';

const LARGE_FONT_SCALE = 1.3;

function hasLargeText(): boolean {
  return Dimensions.get('window').fontScale > LARGE_FONT_SCALE;
}

/** True when the system's font scale leaves no room for two texts in one row. */
export function useHasLargeText(): boolean {
  return useSyncExternalStore(subscribeToDimensions, hasLargeText);
}
