export const Spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const Radius = {control: 10, card: 12, round: 999};

export const Size = {
  touch: 44,
  control: 48,
  topBar: 72,
  form: 640,
  reading: 800,
  /** From this width on, the desktop layout applies. */
  wide: 900,
  content: 1400,
};
