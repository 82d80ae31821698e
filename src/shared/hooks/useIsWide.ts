import {useSyncExternalStore} from 'react';
import {Dimensions} from 'react-native';
import {Size} from '../../theme';
import {subscribeToDimensions} from '../utils/dimensions.utils';

function isWindowWide(): boolean {
  return Dimensions.get('window').width >= Size.wide;
}

/** Re-renders only when the width crosses `Size.wide`, not when the keyboard resizes the window. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isWindowWide);
}
