import {
  getDisplayStatus,
  type ComplaintState,
  type DisplayStatus,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';
import type {Tone} from '../../../theme';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  open: 'amber',
  assigned: 'violet',
  accepted: 'blue',
  inspected: 'blue',
  estimate_pending: 'amber',
  estimate_approved: 'blue',
  estimate_rejected: 'red',
  in_repair: 'blue',
  invoice_pending: 'amber',
  invoice_rejected: 'red',
  closed: 'green',
  cancelled: 'gray',
};

interface ComplaintBadgeProps {
  complaint: ComplaintState;
}

export function ComplaintBadge({complaint}: ComplaintBadgeProps): ReactElement {
  const {t} = useTranslator();
  const status = getDisplayStatus(complaint);
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(`complaints.status.${status}`)}
    />
  );
}
