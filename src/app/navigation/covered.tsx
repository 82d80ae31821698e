import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};
export const DETACHES_TABS = true;

/** A phone's navigator hides covered screens by itself. */
export function hideWhenCovered({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return children;
}
