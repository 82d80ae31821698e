import {can} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {useProfile} from '../../../services/session';
import {Screen, WhenLoaded} from '../../../shared';
import {ReceiveButton} from '../components/ReceiveButton';
import {SpareOrderDetails} from '../components/SpareOrderDetails';
import {SpareOrderReview} from '../components/SpareOrderReview';

export function SpareOrderScreen({
  id,
}: ScreenParams['SpareOrder']): ReactElement {
  const {t} = useWording();
  const canApprove = can(useProfile().role, 'approve');
  const source = useRecord(sparesApi.get, {params: {id}});

  return (
    <Screen
      title={t('spares.order')}
      footer={
        !canApprove &&
        source.data?.status === 'dispatched' && (
          <ReceiveButton order={source.data} />
        )
      }>
      <WhenLoaded source={source}>
        {order =>
          canApprove ? (
            <SpareOrderReview order={order} />
          ) : (
            <SpareOrderDetails order={order} />
          )
        }
      </WhenLoaded>
    </Screen>
  );
}
