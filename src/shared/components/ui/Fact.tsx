import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Spacing} from '../../../theme';
import {AppText} from './AppText';

interface FactProps {
  label: string;
  value: string | number | null | undefined;
  strong?: boolean;
}

/** A label with its value; nothing when there is no value. */
export function Fact({label, value, strong}: FactProps): ReactElement | null {
  if (value === null || value === undefined || value === '') {
    return null;
  }
  return (
    <View style={styles.fact}>
      <AppText soft={!strong} bold={strong} style={styles.words}>
        {label}
      </AppText>
      <AppText selectable bold={strong} style={styles.words}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: Spacing.lg,
  },
  words: {flexShrink: 1},
});
