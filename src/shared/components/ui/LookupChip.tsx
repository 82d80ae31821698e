import {useState, type ReactElement} from 'react';
import {Chip} from './Chips';
import {LookupSheet, type Lookup} from './LookupSheet';
import type {Option} from './Segments';

interface LookupChipProps<Item> {
  label: string;
  lookup: Lookup<Item>;
  value: string | undefined;
  /** The name of `value` when it comes from the screen's params. */
  valueLabel?: string | null;
  onChange(value: string | undefined): void;
}

/** Filters by one record from a searchable list. Pressing an active chip clears it. */
export function LookupChip<Item>({
  label,
  lookup,
  value,
  valueLabel,
  onChange,
}: LookupChipProps<Item>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [pickedOption, setPickedOption] = useState<Option<string>>();

  function handlePick(item: Item): void {
    const option = lookup.toOption(item);
    setPickedOption(option);
    onChange(option.value);
  }

  if (value) {
    const name =
      pickedOption?.value === value ? pickedOption.label : valueLabel;
    return (
      <Chip
        chosen
        icon="close"
        label={name ?? label}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <Chip
        chosen={false}
        icon="chevron-down"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LookupSheet
          title={label}
          lookup={lookup}
          onPick={handlePick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
