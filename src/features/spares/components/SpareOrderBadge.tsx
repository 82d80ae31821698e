import type {SpareOrderStatus} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';
import type {Tone} from '../../../theme';

const STATUS_TONES: Record<SpareOrderStatus, Tone> = {
  submitted: 'amber',
  approved: 'blue',
  dispatched: 'violet',
  received: 'green',
  rejected: 'red',
};

interface SpareOrderBadgeProps {
  status: SpareOrderStatus;
}

export function SpareOrderBadge({status}: SpareOrderBadgeProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`spares.status.${status}`)} />
  );
}
