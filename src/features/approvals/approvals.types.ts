import type {ComplaintReview} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import type {LoadingRows} from '../../shared';

export interface QueueItem {
  id: string;
}

export interface QueueCardProps {
  selected: boolean;
  onPress(): void;
}

export interface QueueReviewProps {
  /** The record that opens after this one, for prefetching. */
  nextId: string | undefined;
  onDecided(): void;
}

/** How the Approvals screens load and render the records of one queue. */
export interface QueueDefinition<Item extends QueueItem = QueueItem> {
  searchPlaceholderKey:
    | 'complaints.search'
    | 'spares.searchAllStations'
    | 'payouts.searchPartners'
    | 'pumps.search';
  useRows(q: string): LoadingRows<Item>;
  /** Returns a value that differs when a decided `item` re-enters the queue. */
  getVersion(item: Item): string;
  renderCard(item: Item, props: QueueCardProps): ReactElement;
  renderReview(item: Item, props: QueueReviewProps): ReactElement;
}

export interface DecisionProps {
  review: ComplaintReview;
  /** Rendered first in the pane. */
  header: ReactElement;
  onDecided(): void;
}
