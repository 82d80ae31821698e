import type {Redemption} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';
import type {Tone} from '../../../theme';

const STATUS_TONES: Record<Redemption['status'], Tone> = {
  open: 'amber',
  settled: 'green',
  declined: 'red',
};

export function RedemptionBadge({
  status,
}: Pick<Redemption, 'status'>): ReactElement {
  const {t} = useTranslator();
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(`rewards.redemption.${status}`)}
    />
  );
}
