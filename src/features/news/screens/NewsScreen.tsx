import {can, type NewsType} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {usePages} from '../../../services/api';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {useProfile} from '../../../services/session';
import {Button, RecordList, Screen, useGo, useSearch} from '../../../shared';
import {NewsCard} from '../components/NewsCard';
import {NewsFilters} from '../components/NewsFilters';

export function NewsScreen(): ReactElement {
  const {t} = useWording();
  const go = useGo();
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
            onPress={() => go.to('NewsForm')}
          />
        )
      }>
      <RecordList
        rows={posts}
        keyOf={post => post.id}
        onOpen={({id}) => go.to('NewsPost', {id})}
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
