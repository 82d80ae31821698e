import type {Complaint} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {askFirst, Button, showToast, useAction} from '../../../shared';

interface CancelButtonProps {
  complaint: Complaint;
}

export function CancelButton({
  complaint: {id, number},
}: CancelButtonProps): ReactElement {
  const {t} = useTranslator();
  const cancellation = useAction(async () => {
    const isConfirmed = await askFirst({
      icon: 'close-circle-outline',
      tone: 'red',
      title: t('complaints.cancelTitle', {number}),
      message: t('complaints.cancelMessage'),
      yes: t('complaints.cancel'),
      no: t('complaints.keep'),
    });
    if (isConfirmed) {
      await complaintsApi.cancel({params: {id}});
      showToast(t('complaints.cancelled', {number}));
    }
  });
  return (
    <Button
      kind="outline"
      label={t('complaints.cancel')}
      busy={cancellation.busy}
      onPress={cancellation.run}
    />
  );
}
