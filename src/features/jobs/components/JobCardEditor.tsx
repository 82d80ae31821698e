import {formatRupees, MAX_JOB_PHOTOS, type Complaint} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Button,
  Callout,
  dotted,
  ErrorCallout,
  Row,
  Screen,
  Summary,
  TextField,
  useAskToDiscard,
} from '../../../shared';
import {PhotoPicker} from '../../media';
import type {Draft} from '../../sync';
import {useJobCardForm} from '../hooks/useJobCardForm';
import {calculateDraftTotal, type JobCardValues} from '../jobCardForm';
import {CoverBadge} from './CoverBadge';
import {HeadOfficeRemark} from './HeadOfficeRemark';
import {JobLinesField} from './JobLinesField';

interface JobCardEditorProps {
  complaint: Complaint;
  draft: Draft<JobCardValues>;
}

export function JobCardEditor({
  complaint,
  draft,
}: JobCardEditorProps): ReactElement {
  const {t} = useTranslator();
  const confirmDiscard = useAskToDiscard();
  const {form, values, isRestored, saveJobCard, setPhotos, discardChanges} =
    useJobCardForm(complaint, draft);

  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard()) {
      discardChanges();
    }
  }

  return (
    <Screen
      title={t('jobs.title')}
      layout="form"
      actions={<CoverBadge complaint={complaint} />}
      footer={
        <>
          <ErrorCallout error={form.failure} />
          <Row wrap spread>
            <AppText soft>{t('jobs.total')}</AppText>
            <AppText size="xl" bold>
              {formatRupees(calculateDraftTotal(values.lines, values.labour))}
            </AppText>
          </Row>
          <Row gap="md">
            <Button
              kind="outline"
              label={t('common.save')}
              disabled={form.busy}
              onPress={() => saveJobCard('none')}
            />
            <Button
              grow
              label={t('jobs.submit')}
              busy={form.busy}
              onPress={() => saveJobCard('submit')}
            />
          </Row>
        </>
      }>
      <Summary
        title={dotted(
          complaint.number,
          t(`complaints.category.${complaint.category}`),
        )}
        subtitle={dotted(complaint.modelName, complaint.serial)}
      />
      <HeadOfficeRemark record={complaint.jobCard} />
      {isRestored && (
        <Callout
          tone="blue"
          message={t('jobs.draftRestored')}
          action={{label: t('common.discard'), onPress: handleDiscard}}
        />
      )}
      <TextField
        form={form}
        name="notes"
        kind="paragraph"
        label={t('jobs.notes')}
      />
      <JobLinesField
        form={form}
        complaint={complaint}
        onOrderSpares={() => saveJobCard('orderSpares')}
      />
      <TextField
        form={form}
        name="labour"
        kind="rupees"
        label={t('jobs.labour')}
        placeholder="0"
      />
      <PhotoPicker
        optional
        label={t('complaints.photos')}
        photos={values.photos}
        max={MAX_JOB_PHOTOS}
        onChange={setPhotos}
      />
    </Screen>
  );
}
