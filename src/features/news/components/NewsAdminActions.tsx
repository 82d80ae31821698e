import type {NewsPost} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {
  askFirst,
  Button,
  Panel,
  Row,
  showToast,
  useAction,
} from '../../../shared';
import {NewsDistribution} from './NewsDistribution';

interface NewsAdminActionsProps {
  post: NewsPost;
}

export function NewsAdminActions({post}: NewsAdminActionsProps): ReactElement {
  const {t} = useTranslator();
  const params = {id: post.id};

  const togglePin = useAction(async () => {
    await newsApi.update({params, body: {pinned: !post.pinned}});
    showToast(t(post.pinned ? 'news.unpinnedToast' : 'news.pinnedToast'));
  });
  const withdraw = useAction(async () => {
    const confirmed = await askFirst({
      icon: 'eye-off-outline',
      title: t('news.withdrawTitle'),
      message: t('news.withdrawMessage'),
      yes: t('news.withdraw'),
    });
    if (confirmed) {
      await newsApi.update({params, body: {withdrawn: true}});
      showToast(t('news.withdrawnToast'));
    }
  });
  const republish = useAction(async () => {
    await newsApi.update({params, body: {withdrawn: false}});
    showToast(t('news.publishedToast'));
  });

  return (
    <Panel>
      <NewsDistribution post={post} />
      <Row wrap>
        {post.withdrawn ? (
          <Button
            icon="eye-outline"
            label={t('news.republish')}
            busy={republish.busy}
            onPress={republish.run}
          />
        ) : (
          <>
            <Button
              kind="outline"
              icon="bookmark-outline"
              label={t(post.pinned ? 'news.unpin' : 'news.pin')}
              busy={togglePin.busy}
              onPress={togglePin.run}
            />
            <Button
              kind="outline"
              icon="eye-off-outline"
              label={t('news.withdraw')}
              busy={withdraw.busy}
              onPress={withdraw.run}
            />
          </>
        )}
      </Row>
    </Panel>
  );
}
