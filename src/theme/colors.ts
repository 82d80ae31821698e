export const Colors = {
  primary: '#b3121d',
  onPrimary: '#ffffff',
  onPrimaryTint: 'rgba(255,255,255,0.16)',

  page: '#f9fafb',
  surface: '#ffffff',
  sunken: '#f3f4f6',
  line: '#e5e7eb',
  outline: '#c9ced6',
  control: '#858d9a',

  text: '#1f2937',
  textSoft: '#5b6472',

  done: '#15803d',
  current: '#2563eb',

  scrim: 'rgba(17,24,39,0.5)',
  viewfinder: '#111827',
};

/** Bar colours. Each has a contrast of 3 or more against a white card. */
export const ChartColors = {
  blue: Colors.current,
  teal: '#0d9488',
  amber: '#d97706',
  red: Colors.primary,
  gray: Colors.control,
};

/** Dark text on its own tint. Every pair has a contrast of 4.5 or more. */
export const Tones = {
  gray: {ink: '#374151', tint: '#f3f4f6'},
  green: {ink: '#166534', tint: '#dcfce7'},
  blue: {ink: '#1e40af', tint: '#dbeafe'},
  amber: {ink: '#92400e', tint: '#fef3c7'},
  red: {ink: '#991b1b', tint: '#fee2e2'},
  violet: {ink: '#5b21b6', tint: '#ede9fe'},
};
export type Tone = keyof typeof Tones;
