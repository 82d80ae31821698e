import {
  isTransientError,
  NEWS_FEED_SIZE,
  type NewsPost,
  type Page,
} from '@pumpsetu/domain';
import {useRecord} from '../../../services/api';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {getCachedResponse} from '../../../services/api/responseCache';
import type {Loading} from '../../../shared';

const FEED_REQUEST = {query: {size: NEWS_FEED_SIZE}};
const ARCHIVE_REQUEST = {query: {page: 1}};

export function useNewsFeed(): Loading<Page<NewsPost>> {
  return useRecord(newsApi.list, FEED_REQUEST);
}

/** Falls back to the cached feed and archive, so a listed post opens offline. */
export function useNewsPost(id: string): Loading<NewsPost> {
  const source = useRecord(newsApi.get, {params: {id}});
  if (source.data || (source.error && !isTransientError(source.error))) {
    return source;
  }
  for (const request of [FEED_REQUEST, ARCHIVE_REQUEST]) {
    const cachedPage = getCachedResponse(newsApi.list, request);
    const post = cachedPage?.data.items.find(item => item.id === id);
    if (cachedPage && post) {
      return {...source, data: post, updatedAt: cachedPage.updatedAt};
    }
  }
  return source;
}
