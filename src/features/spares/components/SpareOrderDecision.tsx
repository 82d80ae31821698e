import type {SpareOrder} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {DecisionBar, showToast} from '../../../shared';
import {DocketSheet} from './DocketSheet';

interface SpareOrderDecisionProps {
  /** An order whose status is `submitted` or `approved`. */
  order: SpareOrder;
  onDecided?(): void;
}

/** Head office's controls that approve, reject or dispatch `order`. */
export function SpareOrderDecision({
  order,
  onDecided,
}: SpareOrderDecisionProps): ReactElement {
  const {t} = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const params = {id: order.id};

  function handleUpdated({status, number}: SpareOrder): void {
    showToast(t(`spares.toast.${status}`, {number}));
    onDecided?.();
  }

  if (order.status === 'submitted') {
    return (
      <DecisionBar
        key={order.status}
        onApprove={remark =>
          sparesApi.approve({params, body: {remark}}).then(handleUpdated)
        }
        onReject={remark =>
          sparesApi.reject({params, body: {remark}}).then(handleUpdated)
        }
      />
    );
  }
  return (
    <>
      <DecisionBar
        key={order.status}
        remarkLabel={null}
        approveLabel={t('spares.enterDocket')}
        onApprove={async () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DocketSheet
          order={order}
          onDispatched={handleUpdated}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
