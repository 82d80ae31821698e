import {can} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {useProfile} from '../../../services/session';
import {Button, Screen, useGo, WhenLoaded} from '../../../shared';
import {NewsAdminActions} from '../components/NewsAdminActions';
import {NewsArticle} from '../components/NewsArticle';

export function NewsPostScreen({id}: ScreenParams['NewsPost']): ReactElement {
  const {t, language} = useWording();
  const go = useGo();
  const canEdit = can(useProfile().role, 'administer');
  const source = useRecord(newsApi.get, {params: {id}});

  return (
    <Screen
      refreshable
      title={t('nav.News')}
      actions={
        canEdit &&
        source.data && (
          <Button
            kind="plain"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => go.to('NewsForm', {id})}
          />
        )
      }>
      <WhenLoaded source={source}>
        {post => (
          <>
            <NewsArticle post={post} language={language} />
            {canEdit && <NewsAdminActions post={post} />}
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
