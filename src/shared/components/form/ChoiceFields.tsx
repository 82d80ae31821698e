import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {OptionSheet} from '../ui/OptionSheet';
import {Segments, type Option} from '../ui/Segments';
import {Labelled} from './Labelled';
import {PickedValue} from './PickedValue';
import {useField, type FieldProps} from './useField';

interface ChoiceFieldProps<
  Input extends FieldValues,
> extends FieldProps<Input> {
  options: readonly Option<unknown>[];
}

/** Two or three choices, side by side. */
export function SegmentsField<Input extends FieldValues>({
  form,
  name,
  options,
  ...labels
}: ChoiceFieldProps<Input>): ReactElement {
  const {field, error} = useField(form, name);
  return (
    <Labelled {...labels} error={error}>
      <Segments<unknown>
        label={labels.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

/** A short, fixed list of choices in a sheet. */
export function SelectField<Input extends FieldValues>({
  form,
  name,
  options,
  ...labels
}: ChoiceFieldProps<Input>): ReactElement {
  const {field, error} = useField(form, name);
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === field.value);
  return (
    <Labelled {...labels} error={error}>
      <PickedValue
        label={labels.label}
        text={chosen?.label}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet<unknown>
          label={labels.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
