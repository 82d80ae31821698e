import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';

interface PaymentStatusProps {
  isPaid: boolean;
}

export function PaymentStatus({isPaid}: PaymentStatusProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Badge
      tone={isPaid ? 'green' : 'amber'}
      label={t(isPaid ? 'payouts.status.paid' : 'payouts.status.due')}
    />
  );
}
