import {NEWS_FEED_SIZE} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {
  Column,
  SectionTitle,
  SummaryCard,
  useRouter,
  WhenLoaded,
} from '../../../shared';
import {NewsCard} from './NewsCard';

/** Home's news section: the first `NEWS_FEED_SIZE` posts, pinned first. */
export function NewsFeed(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const feed = useRecord(newsApi.list, {query: {size: NEWS_FEED_SIZE}});
  const seeAll = {
    label: t('news.seeAll'),
    onPress: (): void => router.openScreen('News'),
  };

  return (
    <Column gap="sm" testID="news-feed">
      <SectionTitle
        title={t('nav.News')}
        action={feed.data?.hasMore ? seeAll : undefined}
      />
      <WhenLoaded source={feed}>
        {({items}) =>
          items.length === 0 ? (
            <SummaryCard
              icon="newspaper-outline"
              title={t('news.empty')}
              subtitle={t('news.emptyHint')}
            />
          ) : (
            items.map(post => (
              <NewsCard
                key={post.id}
                post={post}
                onPress={() => router.openScreen('NewsPost', {id: post.id})}
              />
            ))
          )
        }
      </WhenLoaded>
    </Column>
  );
}
