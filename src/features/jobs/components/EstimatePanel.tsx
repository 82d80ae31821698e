import type {JobCard, JobStatus} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {Badge, dotted, SummaryCard} from '../../../shared';
import type {Tone} from '../../../theme';
import {EstimateDetails} from './EstimateDetails';

const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: 'gray',
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
};

interface EstimatePanelProps {
  jobCard: JobCard;
}

export function EstimatePanel({jobCard}: EstimatePanelProps): ReactElement {
  const {t} = useWording();
  const {status, payer} = jobCard;
  return (
    <SummaryCard
      title={t('jobs.estimate')}
      subtitle={dotted(status === 'approved' && t(`jobs.paidBy.${payer}`))}
      trailing={
        <Badge tone={STATUS_TONES[status]} label={t(`jobs.status.${status}`)} />
      }>
      <EstimateDetails jobCard={jobCard} />
    </SummaryCard>
  );
}
