import type {Script} from '@pumpsetu/domain';
import {Platform} from 'react-native';

export const FontSize = {
  xs: 12,
  sm: 13,
  md: 15,
  lg: 17,
  xl: 20,
  xxl: 24,
  xxxl: 28,
};

// Leaves room for the vowel signs above and below Hindi and Gujarati letters.
export const LINE_HEIGHT = 1.45;

const FAMILIES: Record<Script, string> = {
  latin: 'NotoSans',
  devanagari: 'NotoSansDevanagari',
  gujarati: 'NotoSansGujarati',
};

/** A browser falls through a list of fonts by itself; a phone takes only one. */
export const PICKS_FONT_BY_LETTER = Platform.OS === 'web';

export function fontFamily(script: Script, bold = false): string {
  const families = PICKS_FONT_BY_LETTER
    ? Object.values(FAMILIES)
    : [FAMILIES[script]];
  const faces = families.map(
    family => `${family}-${bold ? 'Bold' : 'Regular'}`,
  );
  return (PICKS_FONT_BY_LETTER ? [...faces, 'sans-serif'] : faces).join(', ');
}
