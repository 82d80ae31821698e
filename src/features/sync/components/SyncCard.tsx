import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import type {QueuedItem} from '../../../services/outbox';
import {
  AppText,
  askFirst,
  Button,
  ButtonBar,
  dotted,
  useAction,
  useRouter,
} from '../../../shared';
import {useOutbox} from '../hooks/useOutbox';
import {FORM_SCREENS} from '../sync.utils';
import {QueuedCard} from './QueuedCard';

const SUMMARY_FIELDS = [
  'customerName',
  'customerMobile',
  'invoiceNo',
  'location',
  'description',
];

interface SyncCardProps {
  item: QueuedItem;
  isBlocked: boolean;
}

export function SyncCard({item, isBlocked}: SyncCardProps): ReactElement {
  const {t, timeText} = useTranslator();
  const router = useRouter();
  const outbox = useOutbox();
  const {id, kind, body, photos, rejection} = item;
  const {serial} = body;

  const retry = useAction(() => outbox.retryItem(id));
  const discard = useAction(async () => {
    const isConfirmed = await askFirst({
      icon: 'trash-outline',
      tone: 'red',
      title: t('sync.discardTitle'),
      message: t(rejection ? 'sync.discardRejected' : 'sync.discardWaiting', {
        serial,
      }),
      yes: t('common.discard'),
    });
    if (isConfirmed) {
      await outbox.discardItem(id);
    }
  });

  return (
    <QueuedCard
      item={item}
      subtitle={dotted(
        timeText(item.createdAt),
        photos.length > 0 && t('sync.photos', {count: photos.length}),
      )}>
      <AppText size="sm" numberOfLines={3}>
        {dotted(...SUMMARY_FIELDS.map(name => String(body[name] ?? '')))}
      </AppText>
      {isBlocked && (
        <AppText size="sm" soft>
          {t('sync.blocked')}
        </AppText>
      )}
      {rejection && (
        <ButtonBar
          buttons={[
            {label: t('common.retry'), onPress: retry.run},
            {
              label: t('common.edit'),
              onPress: () =>
                router.openScreen(FORM_SCREENS[kind], {serial, queuedId: id}),
            },
          ]}
        />
      )}
      <Button
        kind="plain"
        icon="trash-outline"
        label={t('common.discard')}
        onPress={discard.run}
      />
    </QueuedCard>
  );
}
