/** Handlers by `KeyboardEvent.code`, which is the same on Hindi and Gujarati layouts. */
export type Shortcuts = Record<string, (() => void) | undefined>;
