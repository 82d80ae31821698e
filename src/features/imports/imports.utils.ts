import type {Tone} from '../../theme';

export const OUTCOME_TONES = {
  created: 'green',
  updated: 'blue',
  unchanged: 'gray',
  refused: 'red',
} satisfies Record<string, Tone>;
