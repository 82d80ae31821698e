import type {Day} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {DayInput} from './DayInput';
import {Labelled} from './Labelled';
import {useField, type FieldProps} from './useField';

interface DayFieldProps<Input extends FieldValues> extends FieldProps<Input> {
  min?: Day;
  max?: Day;
}

export function DayField<Input extends FieldValues>({
  form,
  name,
  min,
  max,
  ...labels
}: DayFieldProps<Input>): ReactElement {
  const {field, error} = useField(form, name);
  return (
    <Labelled {...labels} error={error}>
      <DayInput
        label={labels.label}
        value={field.value ?? ''}
        onChange={field.onChange}
        min={min}
        max={max}
        invalid={Boolean(error)}
      />
    </Labelled>
  );
}
