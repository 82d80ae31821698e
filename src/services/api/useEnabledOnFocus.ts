import {useNavigation} from '@react-navigation/native';
import type {QueryKey} from '@tanstack/react-query';
import {useEffect} from 'react';
import {queryClient} from './queryClient';

/**
 * Returns an `enabled` option that is false while the screen is covered, and
 * refetches `queryKey` when the screen regains focus. Unlike `useIsFocused`, it
 * does not re-render the screen on navigation.
 */
export function useEnabledOnFocus(
  queryKey: QueryKey,
  isEnabled = true,
): () => boolean {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        queryClient.refetchQueries(
          {queryKey, exact: true},
          {cancelRefetch: false},
        );
      }),
    [navigation, queryKey],
  );
  return () => isEnabled && navigation.isFocused();
}
