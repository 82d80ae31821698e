import {can} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {useProfile} from '../../../services/session';
import {Button, Screen, useRouter, WhenLoaded} from '../../../shared';
import {NewsAdminActions} from '../components/NewsAdminActions';
import {NewsArticle} from '../components/NewsArticle';

export function NewsPostScreen({id}: ScreenParams['NewsPost']): ReactElement {
  const {t, language} = useTranslator();
  const router = useRouter();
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
            onPress={() => router.openScreen('NewsForm', {id})}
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
