import {can, type SpareOrder} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {useProfile} from '../../../services/session';
import {Screen, WhenLoaded} from '../../../shared';
import {ReceiveButton} from '../components/ReceiveButton';
import {SpareOrderDecision} from '../components/SpareOrderDecision';
import {SpareOrderDetails} from '../components/SpareOrderDetails';

function renderFooter(
  order: SpareOrder,
  canApprove: boolean,
): ReactElement | null {
  const {status} = order;
  if (canApprove) {
    const isWaiting = status === 'submitted' || status === 'approved';
    return isWaiting ? <SpareOrderDecision order={order} /> : null;
  }
  return status === 'dispatched' ? <ReceiveButton order={order} /> : null;
}

export function SpareOrderScreen({
  id,
}: ScreenParams['SpareOrder']): ReactElement {
  const {t} = useTranslator();
  const canApprove = can(useProfile().role, 'approve');
  const source = useRecord(sparesApi.get, {params: {id}});

  return (
    <Screen
      refreshable
      title={t('spares.order')}
      footer={source.data && renderFooter(source.data, canApprove)}>
      <WhenLoaded source={source}>
        {order => <SpareOrderDetails order={order} />}
      </WhenLoaded>
    </Screen>
  );
}
