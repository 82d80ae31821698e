import {
  formatRupees,
  type Instant,
  type QueuedComplaint,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, Badge, dotted, SummaryCard} from '../../../shared';
import type {Tone} from '../../../theme';
import {formatAge} from '../../complaints';
import type {QueueCardProps} from '../approvals.types';

const HOUR_MS = 3_600_000;

function getWaitingTone(start: Instant): Tone {
  const hours = (Date.now() - Date.parse(start)) / HOUR_MS;
  if (hours >= 24) {
    return 'red';
  }
  return hours >= 1 ? 'amber' : 'gray';
}

interface QueuedComplaintCardProps extends QueueCardProps {
  complaint: QueuedComplaint;
}

export function QueuedComplaintCard({
  complaint,
  ...cardProps
}: QueuedComplaintCardProps): ReactElement {
  const {t} = useTranslator();
  const {total, updatedAt} = complaint;
  return (
    <SummaryCard
      {...cardProps}
      title={complaint.number}
      subtitle={
        complaint.stationName ??
        dotted(
          t(`complaints.category.${complaint.category}`),
          complaint.customerName,
        )
      }
      trailing={
        <>
          {total !== null && <AppText bold>{formatRupees(total)}</AppText>}
          <Badge
            tone={getWaitingTone(updatedAt)}
            label={t('approvals.waiting', {age: formatAge(t, updatedAt)})}
          />
        </>
      }
    />
  );
}
