import type {SpareOrder} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {ReviewPane} from '../../../shared';
import {SpareOrderDecision} from './SpareOrderDecision';
import {SpareOrderDetails} from './SpareOrderDetails';

interface SpareOrderReviewProps {
  order: SpareOrder;
  onDecided(): void;
}

/** Head office's detail pane for an order that awaits approval or dispatch. */
export function SpareOrderReview({
  order,
  onDecided,
}: SpareOrderReviewProps): ReactElement {
  return (
    <ReviewPane
      footer={<SpareOrderDecision order={order} onDecided={onDecided} />}>
      <SpareOrderDetails order={order} />
    </ReviewPane>
  );
}
