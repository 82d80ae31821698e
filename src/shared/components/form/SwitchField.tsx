import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Colors, Radius, type Tone} from '../../../theme';
import {Column} from '../layout/Flex';
import type {IconName} from '../ui/Icon';
import {SummaryCard} from '../ui/Summary';
import {Tappable} from '../ui/Tappable';
import {FieldMessage} from './Labelled';
import {useField, type FieldProps} from './useField';

interface SwitchFieldProps<
  Input extends FieldValues,
> extends FieldProps<Input> {
  icon?: IconName;
  tone?: Tone;
}

/** A switch whose whole card is the target. */
export function SwitchField<Input extends FieldValues>({
  form,
  name,
  label,
  hint,
  icon,
  tone,
}: SwitchFieldProps<Input>): ReactElement {
  const {field, error} = useField(form, name);
  const on = Boolean(field.value);
  return (
    <Column gap="xs">
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={on}
        onPress={() => field.onChange(!on)}>
        <SummaryCard
          title={label}
          subtitle={hint}
          icon={icon}
          tone={tone}
          trailing={
            <View style={[styles.track, on && styles.on]}>
              <View style={styles.thumb} />
            </View>
          }
        />
      </Tappable>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    backgroundColor: Colors.control,
    borderRadius: Radius.round,
  },
  on: {alignItems: 'flex-end', backgroundColor: Colors.done},
  thumb: {
    width: 22,
    height: 22,
    backgroundColor: Colors.surface,
    borderRadius: Radius.round,
  },
});
