import type {Payout, PayoutStatus} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';
import type {Tone} from '../../../theme';

const STATUS_TONES: Record<PayoutStatus, Tone> = {
  due: 'amber',
  paid: 'green',
  withdrawn: 'gray',
};

interface PayoutBadgeProps {
  payout: Payout;
}

export function PayoutBadge({
  payout: {status, amount},
}: PayoutBadgeProps): ReactElement {
  const {t} = useTranslator();
  if (amount < 0) {
    return (
      <Badge
        tone="red"
        label={t(status === 'due' ? 'payouts.toDeduct' : 'payouts.deducted')}
      />
    );
  }
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`payouts.status.${status}`)} />
  );
}
