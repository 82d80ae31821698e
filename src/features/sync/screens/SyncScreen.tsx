import {sortBy} from 'lodash-es';
import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useTranslator} from '../../../i18n';
import {isBlocked, isSendable} from '../../../services/outbox';
import {Button, ErrorCallout, RecordList, Screen} from '../../../shared';
import {PrefetchStatus} from '../components/PrefetchStatus';
import {SyncCard} from '../components/SyncCard';
import {useOnline} from '../hooks/useOnline';
import {useOutbox} from '../hooks/useOutbox';
import {usePendingItems} from '../hooks/usePendingItems';

export function SyncScreen(): ReactElement {
  const {t} = useTranslator();
  const isOnline = useOnline();
  const outbox = useOutbox();
  const {isSending, flushError} = useStore(outbox.store);
  const items = usePendingItems();
  const rejectedFirst = useMemo(
    () => sortBy(items, item => !item.rejection),
    [items],
  );
  const canSend = isOnline && items.some(item => isSendable(item, items));

  return (
    <Screen
      title={t('nav.Sync')}
      layout="list"
      footer={
        canSend && (
          <Button
            icon="sync"
            label={t('sync.sendNow')}
            busy={isSending}
            onPress={outbox.flushQueue}
          />
        )
      }>
      <RecordList
        rows={{
          data: rejectedFirst,
          error: null,
          updatedAt: 0,
          reload: outbox.flushQueue,
          hasMore: false,
          loadMore() {},
        }}
        keyOf={item => item.id}
        header={
          flushError ? (
            <ErrorCallout error={flushError} />
          ) : (
            items.length === 0 && <PrefetchStatus />
          )
        }
        card={item => (
          <SyncCard
            item={item}
            isBlocked={!item.rejection && isBlocked(item, items)}
          />
        )}
        empty={
          flushError
            ? null
            : {
                icon: 'cloud-done-outline',
                tone: 'green',
                title: t('sync.allSent'),
                hint: t('sync.allSentHint'),
              }
        }
      />
    </Screen>
  );
}
