import type {Translate} from '../../i18n';
import type {QueuedItem, QueuedKind} from '../../services/outbox';
import type {ScreenName} from '../../shared';

export const FORM_SCREENS = {
  sale: 'SaleForm',
  warranty: 'WarrantyForm',
  complaint: 'ComplaintForm',
} as const satisfies Record<QueuedKind, ScreenName>;

/** Summarises `items` in one sentence; rejected items take precedence. */
export function formatQueueSummary(items: QueuedItem[], t: Translate): string {
  const rejected = items.filter(item => item.rejection);
  if (rejected.length > 0) {
    return t('sync.rejectedCount', {count: rejected.length});
  }
  return items.length > 0
    ? t('sync.waiting', {count: items.length})
    : t('sync.allSent');
}
