import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {Column, Row} from '../layout/Flex';
import {IconButton} from '../ui/IconButton';
import {LookupSheet, type Lookup} from '../ui/LookupSheet';
import type {Option} from '../ui/Segments';
import {Labelled} from './Labelled';
import {PickedValue} from './PickedValue';
import {useField, type FieldProps} from './useField';

interface LookupFieldProps<
  Input extends FieldValues,
  Item,
> extends FieldProps<Input> {
  lookup: Lookup<Item>;
  /** The name of the record that the form starts with. */
  initialText?: string;
}

/** Picks one record, such as a branch or a dealer, from a searchable list. */
export function LookupField<Input extends FieldValues, Item>({
  form,
  name,
  lookup,
  initialText,
  ...labels
}: LookupFieldProps<Input, Item>): ReactElement {
  const {t} = useTranslator();
  const {field, error} = useField(form, name);
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option<string>>();

  function pick(item: Item): void {
    const option = lookup.toOption(item);
    setPicked(option);
    field.onChange(option.value);
  }

  return (
    <Labelled {...labels} error={error}>
      <Row gap="xs">
        <Column grow>
          <PickedValue
            label={labels.label}
            text={field.value ? (picked?.label ?? initialText) : undefined}
            invalid={Boolean(error)}
            onPress={() => setOpen(true)}
          />
        </Column>
        {labels.optional && field.value ? (
          <IconButton
            icon="close"
            label={t('common.remove')}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </Row>
      {open && (
        <LookupSheet
          title={labels.label}
          lookup={lookup}
          chosen={field.value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
