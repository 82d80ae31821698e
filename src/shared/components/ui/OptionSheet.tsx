import type {ReactElement} from 'react';
import {Colors} from '../../../theme';
import {Column} from '../layout/Flex';
import {Icon} from './Icon';
import type {ChoiceProps, Option} from './Segments';
import {Sheet} from './Sheet';
import {SummaryCard} from './Summary';

interface OptionCardProps {
  option: Option<unknown>;
  chosen: boolean;
  onPress(): void;
}

export function OptionCard({
  option,
  chosen,
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <SummaryCard
      title={option.label}
      subtitle={option.detail}
      selected={chosen}
      trailing={chosen && <Icon name="checkmark" color={Colors.primary} />}
      onPress={onPress}
    />
  );
}

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose(): void;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <Column gap="sm">
        {options.map(option => (
          <OptionCard
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
