import {can, type NewsType} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  RecordList,
  Screen,
  useRouter,
  useSearch,
} from '../../../shared';
import {NewsCard} from '../components/NewsCard';
import {NewsFilters} from '../components/NewsFilters';

export function NewsScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const {role} = useProfile();
  const search = useSearch();
  const [type, setType] = useState<NewsType>();
  const posts = usePages(newsApi.list, {query: {q: search.q, type}});

  return (
    <Screen
      title={t('nav.News')}
      layout="list"
      actions={
        can(role, 'administer') && (
          <Button
            kind="plain"
            icon="add"
            label={t('news.write')}
            onPress={() => router.openScreen('NewsForm')}
          />
        )
      }>
      <RecordList
        rows={posts}
        keyOf={post => post.id}
        onOpen={({id}) => router.openScreen('NewsPost', {id})}
        controls={
          <NewsFilters search={search} type={type} onTypeChange={setType} />
        }
        card={(post, open) => <NewsCard post={post} onPress={open} />}
        filtered={Boolean(search.q || type)}
        empty={{
          icon: 'newspaper-outline',
          title: t('news.empty'),
          hint: t('news.emptyHint'),
        }}
      />
    </Screen>
  );
}
