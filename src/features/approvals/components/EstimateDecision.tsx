import {formatRupees, PAYERS, type JobCard} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {jobsApi} from '../../../services/api/endpoints/jobs.api';
import {
  Column,
  DecisionBar,
  dotted,
  Fact,
  Labelled,
  ReviewPane,
  Segments,
  showToast,
  useIsWide,
} from '../../../shared';
import {EstimateLines, HeadOfficeRemark, NoteWithPhotos} from '../../jobs';
import type {DecisionProps} from '../approvals.types';
import {EarlierRepairs} from './EarlierRepairs';

interface EstimateDecisionProps extends DecisionProps {
  jobCard: JobCard;
}

export function EstimateDecision({
  review,
  header,
  jobCard,
  onDecided,
}: EstimateDecisionProps): ReactElement {
  const {t} = useTranslator();
  const isWide = useIsWide();
  const [payer, setPayer] = useState(jobCard.payer);
  const {number} = review;
  const {id, revision} = jobCard;

  async function approveEstimate(remark: string): Promise<void> {
    await jobsApi.approve({params: {id}, body: {revision, remark, payer}});
    showToast(t('approvals.estimateApproved', {number}));
    onDecided();
  }

  async function rejectEstimate(remark: string): Promise<void> {
    await jobsApi.reject({params: {id}, body: {revision, remark}});
    showToast(t('approvals.estimateRejected', {number}));
    onDecided();
  }

  const payerField = (
    <Labelled label={t('jobs.payer')}>
      <Segments
        label={t('jobs.payer')}
        value={payer}
        options={PAYERS.map(value => ({
          value,
          label: t(`common.role.${value}`),
        }))}
        onChange={setPayer}
      />
    </Labelled>
  );
  const totalSummary = (
    <Fact
      strong
      label={dotted(t('jobs.total'), t(`common.role.${payer}`))}
      value={formatRupees(jobCard.total)}
    />
  );

  return (
    <ReviewPane
      footer={
        <DecisionBar onApprove={approveEstimate} onReject={rejectEstimate}>
          {isWide ? payerField : totalSummary}
        </DecisionBar>
      }>
      {header}
      <HeadOfficeRemark record={jobCard} />
      <Column gap="md" style={isWide && styles.sideBySide}>
        <NoteWithPhotos
          grow={isWide}
          label={t('complaints.complaint')}
          text={review.description}
          photoUrls={review.photoUrls}
        />
        <NoteWithPhotos
          grow={isWide}
          label={t('jobs.notes')}
          text={jobCard.notes}
          photoUrls={jobCard.photoUrls}
        />
      </Column>
      <EstimateLines jobCard={jobCard} showsListPrice />
      {!isWide && payerField}
      <EarlierRepairs repairs={review.earlierRepairs} />
    </ReviewPane>
  );
}

const styles = StyleSheet.create({sideBySide: {flexDirection: 'row'}});
