import type {Notice} from '@pumpsetu/domain';
import {noop} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {inboxApi} from '../../../services/api/endpoints/inbox.api';
import {
  Badge,
  Button,
  DESTINATIONS,
  outlineIcon,
  RecordList,
  Screen,
  SummaryCard,
  useAction,
  useRouter,
} from '../../../shared';
import {getNoticeTarget} from '../noticeTargets';

export function InboxScreen(): ReactElement {
  const {t, timeText} = useTranslator();
  const router = useRouter();
  const notices = usePages(inboxApi.list, {query: {}});
  const markAll = useAction(() => inboxApi.markAllRead({}));

  function openNotice(notice: Notice): void {
    if (!notice.readAt) {
      // If the request fails offline, the record still opens and `readAt` stays null.
      inboxApi.markRead({params: {id: notice.id}}).catch(noop);
    }
    getNoticeTarget(notice).openRecord(router, notice.targetId ?? '');
  }

  return (
    <Screen
      title={t('nav.Inbox')}
      layout="list"
      actions={
        Boolean(notices.firstPage?.unread) && (
          <Button
            kind="plain"
            label={t('inbox.markAllRead')}
            busy={markAll.busy}
            onPress={markAll.run}
          />
        )
      }>
      <RecordList
        rows={notices}
        keyOf={notice => notice.id}
        onOpen={openNotice}
        card={(notice, onPress) => (
          <SummaryCard
            icon={outlineIcon(getNoticeTarget(notice).destination)}
            tone={
              notice.readAt
                ? 'gray'
                : DESTINATIONS[getNoticeTarget(notice).destination].tone
            }
            title={t(`inbox.${notice.kind}`, {label: notice.label})}
            subtitle={timeText(notice.createdAt)}
            trailing={
              !notice.readAt && <Badge tone="blue" label={t('inbox.new')} />
            }
            onPress={onPress}
          />
        )}
        empty={{
          icon: 'notifications-outline',
          title: t('inbox.none'),
          hint: t('inbox.noneHint'),
        }}
      />
    </Screen>
  );
}
