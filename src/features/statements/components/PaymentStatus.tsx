import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {Badge} from '../../../shared';

interface PaymentStatusProps {
  isPaid: boolean;
}

export function PaymentStatus({isPaid}: PaymentStatusProps): ReactElement {
  const {t} = useWording();
  return (
    <Badge
      tone={isPaid ? 'green' : 'amber'}
      label={t(isPaid ? 'payouts.status.paid' : 'payouts.status.due')}
    />
  );
}
