import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Colors, Radius, Size, Spacing} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {OptionSheet} from './OptionSheet';
import type {ChoiceProps} from './Segments';
import {Tappable} from './Tappable';

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
}

export function Chip({
  label,
  chosen,
  onPress,
  role = 'button',
  icon,
}: ChipProps): ReactElement {
  const color = chosen ? Colors.onPrimary : Colors.text;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        <AppText size="sm" bold={chosen} color={color}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Tappable>
  );
}

interface ChipStripProps {
  children: ReactNode;
}

/** One line of filters, which scrolls sideways when it must. */
export function ChipStrip({children}: ChipStripProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.group}>
      {children}
    </ScrollView>
  );
}

/** A filter with one chip for each choice. Outside a ChipStrip, the chips wrap. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, styles.wrap]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A filter with many choices behind one chip. `undefined` means no filter. */
export function ChipMenu<Value>(choice: ChoiceProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(
    ({value}) => value !== undefined && value === choice.value,
  );
  return (
    <>
      <Chip
        label={chosen?.label ?? choice.label}
        chosen={Boolean(chosen)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: Size.touch,
    minWidth: Size.touch,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.md,
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.outline,
    borderRadius: Radius.round,
  },
  chosen: {backgroundColor: Colors.primary, borderColor: Colors.primary},
  strip: {flexGrow: 0, flexShrink: 0},
  group: {flexDirection: 'row', columnGap: Spacing.sm},
  wrap: {flexWrap: 'wrap'},
});
