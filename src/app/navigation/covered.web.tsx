import {useIsFocused} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useEffect, useRef, type CSSProperties, type ReactElement} from 'react';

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

interface ScreenLayerProps {
  children: ReactElement;
}

/** Hides a covered screen. If a key press left the screen, Back refocuses that key press's target. */
function ScreenLayer({children}: ScreenLayerProps): ReactElement {
  const isFocused = useIsFocused();
  const keyTargetRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (isFocused && document.activeElement === document.body) {
      keyTargetRef.current?.focus({preventScroll: true});
    }
  }, [isFocused]);

  return (
    <div
      style={isFocused ? SHOWN : HIDDEN}
      onKeyDownCapture={event => {
        keyTargetRef.current = event.target as HTMLElement;
      }}
      onPointerDownCapture={() => {
        keyTargetRef.current = null;
      }}>
      {children}
    </div>
  );
}

export function hideWhenCovered({children}: ScreenLayerProps): ReactElement {
  return <ScreenLayer>{children}</ScreenLayer>;
}
