import {scriptRuns} from '@pumpsetu/domain';
import type {ContentText, Style} from 'pdfmake/interfaces';

/** In points, as are all lengths that pdfmake takes. */
export const A4 = {width: 595.28, height: 841.89};

export const COLORS = {
  brand: '#b3121d',
  text: '#1f2937',
  textSoft: '#5b6472',
  border: '#c4c9d1',
  fill: '#f3f4f6',
  validText: '#166534',
  validFill: '#dcfce7',
  expiredFill: '#fee2e2',
};

export const DEFAULT_STYLE: Style = {
  font: 'latin',
  fontSize: 9,
  color: COLORS.text,
};

const LONG_WORD = /\S{24,}/g;
const ZERO_WIDTH_SPACE = '\u200b';

const segmenter = new Intl.Segmenter();

export function splitGraphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({segment}) => segment);
}

/** pdfmake wraps an overlong `word` at any code point, even inside a conjunct. */
function addBreakOpportunities(word: string): string {
  const isIndic = scriptRuns(word).some(run => run.script !== 'latin');
  return isIndic ? splitGraphemes(word).join(ZERO_WIDTH_SPACE) : word;
}

/**
 * Builds one paragraph with a font per script, since pdfmake has no fallback.
 * Line breaks become commas, so that no value can be taller than a page.
 * Put it in a column of fixed width: a `*` column grows to the longest word.
 */
export function buildText(text: string, style: Style = {}): ContentText {
  const paragraph = text
    .replace(/,?\s*\n\s*/g, ', ')
    .replace(/[\s\u0085]+/g, ' ')
    .replace(LONG_WORD, addBreakOpportunities);
  return {
    ...style,
    text: scriptRuns(paragraph).map(run => ({
      text: run.text,
      font: run.script,
    })),
  };
}
