import type {WarrantyStatus} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';
import type {Tone} from '../../../theme';

const TONES: Record<WarrantyStatus, Tone> = {
  active: 'green',
  expired: 'gray',
  void: 'red',
};

interface WarrantyBadgeProps {
  status: WarrantyStatus;
}

export function WarrantyBadge({status}: WarrantyBadgeProps): ReactElement {
  const {t} = useTranslator();
  return <Badge tone={TONES[status]} label={t(`warranty.status.${status}`)} />;
}
