import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Colors, Radius, Size, Spacing} from '../../../theme';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Two or three choices, all in view. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrapping]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}>
            <AppText size="sm" bold={chosen} align="center">
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    backgroundColor: Colors.line,
    borderRadius: Radius.round,
  },
  wrapping: {flexWrap: 'wrap', borderRadius: Size.touch / 2},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: Size.touch,
    justifyContent: 'center',
    paddingHorizontal: Spacing.md,
    borderWidth: 3,
    borderColor: Colors.line,
    borderRadius: Radius.round,
  },
  chosen: {backgroundColor: Colors.surface},
});
