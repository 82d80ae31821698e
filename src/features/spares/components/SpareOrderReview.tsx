import type {SpareOrder} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {Column, DecisionBar, showToast} from '../../../shared';
import {DispatchForm} from './DispatchForm';
import {SpareOrderDetails} from './SpareOrderDetails';

interface SpareOrderReviewProps {
  order: SpareOrder;
  /** Called after the order is approved, rejected or dispatched. */
  onDecided?(): void;
}

/** Head office's view of an order, with the action for its current status. */
export function SpareOrderReview({
  order,
  onDecided,
}: SpareOrderReviewProps): ReactElement {
  const {t} = useWording();
  const params = {id: order.id};

  function handleUpdated({status, number}: SpareOrder): void {
    showToast(t(`spares.toast.${status}`, {number}));
    onDecided?.();
  }

  return (
    <Column key={order.id} gap="md">
      <SpareOrderDetails order={order}>
        {order.status === 'submitted' && (
          <DecisionBar
            onApprove={remark =>
              sparesApi.approve({params, body: {remark}}).then(handleUpdated)
            }
            onReject={remark =>
              sparesApi.reject({params, body: {remark}}).then(handleUpdated)
            }
          />
        )}
        {order.status === 'approved' && (
          <DispatchForm orderId={order.id} onDispatched={handleUpdated} />
        )}
      </SpareOrderDetails>
    </Column>
  );
}
