import type {SpareOrder} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {askFirst, Button, showToast, useAction} from '../../../shared';

interface ReceiveButtonProps {
  order: SpareOrder;
}

export function ReceiveButton({
  order: {id, number},
}: ReceiveButtonProps): ReactElement {
  const {t} = useTranslator();
  const receiveOrder = useAction(async () => {
    const confirmed = await askFirst({
      icon: 'cube-outline',
      tone: 'green',
      title: t('spares.receiveTitle'),
      message: t('spares.receiveMessage'),
      yes: t('spares.receive'),
    });
    if (confirmed) {
      await sparesApi.receive({params: {id}});
      showToast(t('spares.toast.received', {number}));
    }
  });
  return (
    <Button
      icon="checkmark"
      label={t('spares.receive')}
      busy={receiveOrder.busy}
      onPress={receiveOrder.run}
    />
  );
}
