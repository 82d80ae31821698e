import {can, type ComplaintRow} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Badge} from '../../../shared';

interface OverdueBadgeProps {
  complaint: ComplaintRow;
}

/** Due times are internal targets, so only head office and stations see this. */
export function OverdueBadge({
  complaint,
}: OverdueBadgeProps): ReactElement | null {
  const {t} = useTranslator();
  const {role} = useProfile();
  return complaint.overdue && can(role, 'readJobInternals') ? (
    <Badge tone="red" label={t('complaints.overdue')} />
  ) : null;
}
