import {dayInIndia, getNewsText, type NewsType} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {
  Button,
  dotted,
  RecordList,
  Screen,
  useRouter,
  useSearch,
} from '../../../shared';
import {NewsCard} from '../components/NewsCard';
import {
  NewsAudience,
  NewsDistribution,
  NewsStatusBadge,
} from '../components/NewsDistribution';
import {NewsFilters} from '../components/NewsFilters';

export function NewsDeskScreen(): ReactElement {
  const {t, language, dayText} = useTranslator();
  const router = useRouter();
  const search = useSearch();
  const [type, setType] = useState<NewsType>();
  const posts = usePages(newsApi.list, {query: {q: search.q, type, all: true}});
  const writeAction = {
    label: t('news.write'),
    onPress: (): void => router.openScreen('NewsForm'),
  };

  return (
    <Screen
      title={t('nav.NewsDesk')}
      layout="list"
      actions={<Button kind="plain" icon="add" {...writeAction} />}>
      <RecordList
        rows={posts}
        keyOf={post => post.id}
        onOpen={({id}) => router.openScreen('NewsPost', {id})}
        controls={
          <NewsFilters search={search} type={type} onTypeChange={setType} />
        }
        card={(post, open) => (
          <NewsCard post={post} onPress={open}>
            <NewsDistribution post={post} />
          </NewsCard>
        )}
        columns={[
          {
            title: t('news.titleColumn'),
            cell: post => getNewsText(post.title, language),
            bold: true,
            flex: 3,
          },
          {
            title: t('news.postType'),
            cell: post =>
              dotted(
                t(`news.type.${post.type}`),
                post.pinned && t('news.pinned'),
              ),
            flex: 1.5,
          },
          {
            title: t('news.audience'),
            cell: post => <NewsAudience post={post} />,
            flex: 2,
          },
          {
            title: t('common.date'),
            cell: post => dayText(dayInIndia(post.publishedAt)),
          },
          {
            title: t('common.status'),
            cell: post => <NewsStatusBadge post={post} />,
          },
        ]}
        filtered={Boolean(search.q || type)}
        empty={{
          icon: 'megaphone-outline',
          title: t('news.empty'),
          hint: t('news.emptyDeskHint'),
          action: writeAction,
        }}
      />
    </Screen>
  );
}
