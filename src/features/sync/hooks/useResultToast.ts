import {useRef} from 'react';
import {useTranslator} from '../../../i18n';
import type {ItemResult} from '../../../services/outbox';
import {dotted, showToast} from '../../../shared';

// Results that arrive within this interval of each other share one toast.
const BATCH_INTERVAL_MS = 4000;
const EMPTY_BATCH = {updatedAt: 0, sentCount: 0, points: 0};

/** Returns a function that shows the result of a queued item, with its points. */
export function useResultToast(): (result: ItemResult) => void {
  const {t, errorText} = useTranslator();
  const batch = useRef(EMPTY_BATCH);

  return result => {
    const {kind, body} = result.item;
    if ('error' in result) {
      showToast(
        dotted(t(`sync.kind.${kind}`), body.serial, errorText(result.error)),
        'failure',
      );
      return;
    }
    const now = Date.now();
    const previous =
      now - batch.current.updatedAt < BATCH_INTERVAL_MS
        ? batch.current
        : EMPTY_BATCH;
    const {response} = result;
    const sentCount = previous.sentCount + 1;
    const points =
      previous.points + ('points' in response ? response.points : 0);
    batch.current = {updatedAt: now, sentCount, points};
    showToast(
      dotted(
        sentCount > 1
          ? t('sync.sentMany', {total: sentCount})
          : dotted(t(`sync.sent.${kind}`), body.serial),
        points > 0 && t('sync.points', {count: points}),
      ),
    );
  };
}
