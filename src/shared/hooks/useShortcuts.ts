import type {Shortcuts} from './shortcuts.types';

export const HAS_SHORTCUTS: boolean = false;

/** No-op: React Native delivers no global key events on phones. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
