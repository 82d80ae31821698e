import {canEditJobCard, type Complaint} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {Callout, LoadFirst, Placeholder, Screen} from '../../../shared';
import {useDraft} from '../../sync';
import {EstimatePanel} from '../components/EstimatePanel';
import {JobCardEditor} from '../components/JobCardEditor';
import {JobCardDraft} from '../jobCardForm';

interface JobCardProps {
  complaint: Complaint;
}

function ReadOnlyJobCard({complaint: {jobCard}}: JobCardProps): ReactElement {
  const {t, problemText} = useTranslator();
  return (
    <Screen title={t('jobs.title')}>
      <Callout
        tone="gray"
        icon="lock-closed-outline"
        message={problemText({
          code: jobCard ? 'job_card_frozen' : 'accept_first',
        })}
      />
      {jobCard && <EstimatePanel jobCard={jobCard} />}
    </Screen>
  );
}

function EditableJobCard({complaint}: JobCardProps): ReactElement {
  const {t} = useTranslator();
  const draft = useDraft(`job-card/${complaint.id}`, JobCardDraft);
  return draft.isLoaded ? (
    <JobCardEditor complaint={complaint} draft={draft} />
  ) : (
    <Screen title={t('jobs.title')} layout="form">
      <Placeholder />
    </Screen>
  );
}

export function JobCardScreen({
  complaintId,
}: ScreenParams['JobCard']): ReactElement {
  const {t} = useTranslator();
  const source = useRecord(complaintsApi.get, {params: {id: complaintId}});
  return (
    <LoadFirst title={t('jobs.title')} source={source}>
      {complaint =>
        canEditJobCard(complaint) ? (
          <EditableJobCard complaint={complaint} />
        ) : (
          <ReadOnlyJobCard complaint={complaint} />
        )
      }
    </LoadFirst>
  );
}
