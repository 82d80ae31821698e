import {toLatinDigits} from '../../../values/typed';

const DASHES = /[-\u2010-\u2015\u2212]/g;
const WORD_BREAKS = /[\s,;()]/g;
// Joiners, direction marks, and the nukta, which few people type.
const UNSEEN = /\u093c|\u0abc|[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// PostgreSQL cannot store it, so no name holds one.
const BETWEEN_TEXTS = '\u0000';

function fold(text: string): string {
  return toLatinDigits(text.normalize('NFC'))
    .toLowerCase()
    .replace(UNSEEN, '')
    .replace(/×/g, 'x')
    .replace(WORD_BREAKS, ' ');
}

/** The words of a search, without their dashes. */
export function searchWords(typed: string): string[] {
  return fold(typed).replace(DASHES, '').split(' ').filter(Boolean);
}

/**
 * Texts as they are searched, with `dash` for each dash. They are folded as one
 * text, since a phone pays dearly for each call to `normalize`.
 */
export function foldTexts(texts: string[]): (dash: '' | ' ') => string[] {
  const folded = fold(texts.join(BETWEEN_TEXTS));
  return dash => folded.replace(DASHES, dash).split(BETWEEN_TEXTS);
}
