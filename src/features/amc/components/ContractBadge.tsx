import type {AmcStatus} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';
import type {Tone} from '../../../theme';

const STATUS_TONES: Record<AmcStatus, Tone> = {
  active: 'green',
  expired: 'gray',
  cancelled: 'red',
};

interface ContractBadgeProps {
  status: AmcStatus;
}

export function ContractBadge({status}: ContractBadgeProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`amc.status.${status}`)} />
  );
}
