import {PAGE_SIZE} from '@pumpsetu/domain';
import {union, without} from 'lodash-es';
import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {
  Button,
  FieldMessage,
  LookupSheet,
  Row,
  SectionTitle,
  useField,
  type FieldProps,
} from '../../../shared';
import {modelLookup} from '../modelLookup';
import {ModelChip} from './ModelChip';

/** Edits a list of model ids. A common part fits thousands, so chips render `PAGE_SIZE` at a time. */
export function FittedModelsField<Input extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Input>): ReactElement {
  const {t} = useTranslator();
  const {field, error} = useField(form, name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const modelIds: string[] = field.value;

  return (
    <>
      <SectionTitle
        title={label}
        action={{
          icon: 'add',
          label: t('catalog.addModel'),
          onPress: () => setIsPickerOpen(true),
        }}
      />
      <FieldMessage
        error={error}
        hint={modelIds.length === 0 ? t('catalog.noFittedModels') : undefined}
      />
      <Row wrap gap="xs">
        {modelIds.slice(0, visibleCount).map(modelId => (
          <ModelChip
            key={modelId}
            modelId={modelId}
            onRemove={() => field.onChange(without(modelIds, modelId))}
          />
        ))}
      </Row>
      {modelIds.length > visibleCount && (
        <Button
          kind="plain"
          label={t('catalog.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {isPickerOpen && (
        <LookupSheet
          title={t('catalog.addModel')}
          lookup={modelLookup}
          onPick={model => field.onChange(union([model.id], modelIds))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
