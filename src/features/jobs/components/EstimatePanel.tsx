import type {JobCard, JobStatus} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge, SummaryCard} from '../../../shared';
import type {Tone} from '../../../theme';
import {EstimateLines} from './EstimateLines';
import {HeadOfficeRemark} from './HeadOfficeRemark';
import {NoteWithPhotos} from './NoteWithPhotos';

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
  const {t} = useTranslator();
  const {status, payer} = jobCard;
  return (
    <SummaryCard
      title={t('jobs.estimate')}
      subtitle={status === 'approved' ? t(`jobs.paidBy.${payer}`) : undefined}
      trailing={
        <Badge tone={STATUS_TONES[status]} label={t(`jobs.status.${status}`)} />
      }>
      <HeadOfficeRemark record={jobCard} />
      <NoteWithPhotos
        label={t('jobs.notes')}
        text={jobCard.notes}
        photoUrls={jobCard.photoUrls}
      />
      <EstimateLines jobCard={jobCard} />
    </SummaryCard>
  );
}
