import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useRef} from 'react';
import type {Shortcuts} from './shortcuts.types';

export const HAS_SHORTCUTS: boolean = true;

function isShortcutEvent(event: KeyboardEvent): boolean {
  const isTyping = (event.target as Element).matches('input, textarea, select');
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isDialogOpen = document.querySelector('[aria-modal]') !== null;
  return !(event.repeat || isTyping || hasModifier || isDialogOpen);
}

/** Binds single-key shortcuts while the screen is focused. Ignores key repeat, typing and open dialogs. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  const shortcutsRef = useRef(shortcuts);
  useLayoutEffect(() => {
    shortcutsRef.current = shortcuts;
  });

  // A layout effect binds the keys before the browser paints the record.
  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    function handleKeyDown(event: KeyboardEvent): void {
      const handler = shortcutsRef.current[event.code];
      if (handler && isShortcutEvent(event)) {
        event.preventDefault();
        handler();
      }
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [isFocused]);
}
