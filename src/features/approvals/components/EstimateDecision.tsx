import {PAYERS, type JobCard} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useWording} from '../../../i18n';
import {jobsApi} from '../../../services/api/endpoints/jobs.api';
import {
  AppText,
  Column,
  DecisionBar,
  Row,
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
  jobCard,
  onDecided,
}: EstimateDecisionProps): ReactElement {
  const {t} = useWording();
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

  return (
    <>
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
      <Row wrap gap="md">
        <AppText>{t('jobs.payer')}</AppText>
        <Segments
          label={t('jobs.payer')}
          value={payer}
          options={PAYERS.map(value => ({
            value,
            label: t(`common.role.${value}`),
          }))}
          onChange={setPayer}
        />
      </Row>
      <EarlierRepairs repairs={review.earlierRepairs} />
      <DecisionBar onApprove={approveEstimate} onReject={rejectEstimate} />
    </>
  );
}

const styles = StyleSheet.create({sideBySide: {flexDirection: 'row'}});
