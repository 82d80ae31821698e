import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import type {QueuedKind} from '../../../services/outbox';
import {Button, Column, useRouter} from '../../../shared';
import {usePendingItems} from '../hooks/usePendingItems';
import {QueuedCard} from './QueuedCard';

// A list's header is not virtualised; the Sync screen has the rest.
const MAX_CARD_COUNT = 20;

interface PendingCardsProps {
  kinds: readonly QueuedKind[];
}

/** Queued items of `kinds`, newest first, for the header of their list. */
export function PendingCards({kinds}: PendingCardsProps): ReactElement | null {
  const {t} = useTranslator();
  const router = useRouter();
  const items = usePendingItems(kinds);
  const openSync = (): void => router.openScreen('Sync');

  return items.length > 0 ? (
    <Column gap="sm">
      {items
        .slice(-MAX_CARD_COUNT)
        .reverse()
        .map(item => (
          <QueuedCard
            key={item.id}
            item={item}
            subtitle={t('sync.onDevice')}
            onPress={openSync}
          />
        ))}
      {items.length > MAX_CARD_COUNT && (
        <Button
          kind="plain"
          label={t('sync.waiting', {count: items.length})}
          onPress={openSync}
        />
      )}
    </Column>
  ) : null;
}
