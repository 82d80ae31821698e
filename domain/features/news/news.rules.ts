import type {Instant} from '../../values/dates';
import type {Language} from '../../values/language';
import type {NewsPost, NewsStatus, NewsText} from './news.contract';

/** Returns `text` in `language`, falling back to English. */
export function getNewsText(text: NewsText, language: Language): string {
  return text[language] || text.en;
}

export function getNewsStatus(
  post: Pick<NewsPost, 'withdrawn' | 'publishedAt'>,
  now: Instant,
): NewsStatus {
  if (post.withdrawn) {
    return 'withdrawn';
  }
  return post.publishedAt > now ? 'scheduled' : 'published';
}
