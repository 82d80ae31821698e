import {useState} from 'react';
import {useRouter, type LoadingRows} from '../../../shared';
import type {
  QueueDefinition,
  QueueItem,
  QueueReviewProps,
} from '../approvals.types';
import {usePolling} from './usePolling';

interface ApprovalQueueState extends QueueReviewProps {
  rows: LoadingRows<QueueItem>;
  /** The item with `selectedId`, or else the oldest. */
  selected: QueueItem | undefined;
  selectedIndex: number;
}

/**
 * Loads one queue and tracks the selection in the screen's `id` param. A decided
 * item is hidden at once, so the next one opens before the list is refetched.
 */
export function useApprovalQueue(
  {useRows, getVersion}: QueueDefinition,
  q: string,
  selectedId: string | undefined,
): ApprovalQueueState {
  const router = useRouter();
  const rows = useRows(q);
  const [decidedVersions, setDecidedVersions] = useState<
    Record<string, string>
  >({});

  const items = (rows.data ?? []).filter(
    item => decidedVersions[item.id] !== getVersion(item),
  );
  const selectedIndex = Math.max(
    0,
    items.findIndex(({id}) => id === selectedId),
  );
  const selected = items[selectedIndex];
  const next =
    items[selectedIndex + 1] ?? items.find(item => item !== selected);
  // Only an empty queue polls, so that a poll never replaces the record under review.
  usePolling(rows.reload, items.length === 0);

  function handleDecided(): void {
    if (selected) {
      const version = getVersion(selected);
      setDecidedVersions(versions => ({...versions, [selected.id]: version}));
      router.setParams({id: next?.id});
    }
  }

  return {
    rows: {...rows, data: rows.data && items},
    selected,
    selectedIndex,
    nextId: next?.id,
    onDecided: handleDecided,
  };
}
