import {
  getJobDefaults,
  MAX_JOB_LINES,
  type Complaint,
  type Part,
} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Button,
  Row,
  SectionTitle,
  type SchemaForm,
} from '../../../shared';
import {PartPicker} from '../../catalog';
import {createLine, type JobCardValues} from '../jobCardForm';
import {JobLineCard} from './JobLineCard';

interface JobLinesFieldProps {
  form: SchemaForm<JobCardValues>;
  complaint: Complaint;
  onOrderSpares(): void;
}

export function JobLinesField({
  form,
  complaint,
  onOrderSpares,
}: JobLinesFieldProps): ReactElement {
  const {t} = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lines = useFieldArray({control: form.control, name: 'lines'});
  const isFull = lines.fields.length >= MAX_JOB_LINES;

  function addLine(part: Part | null): void {
    const {chargeable} = getJobDefaults(complaint.inWarranty);
    lines.append(createLine(part, chargeable), {shouldFocus: part === null});
  }

  return (
    <>
      <SectionTitle
        title={t('jobs.parts')}
        action={{
          icon: 'add',
          label: t('jobs.addPart'),
          disabled: isFull,
          onPress: () => setIsPickerOpen(true),
        }}
      />
      {lines.fields.length === 0 && (
        <AppText size="sm" soft>
          {t('jobs.noParts')}
        </AppText>
      )}
      {lines.fields.map(({id}, index) => (
        <JobLineCard
          key={id}
          form={form}
          index={index}
          onRemove={() => lines.remove(index)}
        />
      ))}
      <Row wrap spread>
        <Button
          kind="plain"
          icon="create-outline"
          label={t('jobs.addOtherItem')}
          disabled={isFull}
          onPress={() => addLine(null)}
        />
        {lines.fields.some(line => line.partId) && (
          <Button
            kind="plain"
            icon="cog-outline"
            label={t('jobs.orderSpares')}
            disabled={form.busy}
            onPress={onOrderSpares}
          />
        )}
      </Row>
      {isPickerOpen && (
        <PartPicker
          modelId={complaint.modelId}
          onPick={addLine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
