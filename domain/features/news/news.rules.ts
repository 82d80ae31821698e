import type {Language} from '../../values/language';
import type {NewsText} from './news.contract';

/** A title or body in the reader's language, or in English where it has none. */
export function newsTextIn(text: NewsText, language: Language): string {
  return text[language] || text.en;
}
