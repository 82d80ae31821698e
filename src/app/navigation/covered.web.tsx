import {useIsFocused} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {CSSProperties, ReactElement} from 'react';

// Under `display: none` a list measures no height, mounts every row and loses
// its place. So a covered screen keeps its layout and is only made invisible.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};
export const DETACHES_TABS = false;

const SHOWN: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
};
const HIDDEN: CSSProperties = {...SHOWN, visibility: 'hidden'};

interface CoverableProps {
  children: ReactElement;
}

function Coverable({children}: CoverableProps): ReactElement {
  return <div style={useIsFocused() ? SHOWN : HIDDEN}>{children}</div>;
}

export function hideWhenCovered({children}: CoverableProps): ReactElement {
  return <Coverable>{children}</Coverable>;
}
