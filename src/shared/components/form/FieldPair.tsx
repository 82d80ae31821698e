import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Spacing} from '../../../theme';

const MIN_FIELD_WIDTH = 160;

interface FieldPairProps {
  children: [ReactElement, ReactElement];
}

/** Two short fields in one row. They stack on a narrow screen or with large text. */
export function FieldPair({
  children: [first, second],
}: FieldPairProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const fieldStyle = [styles.field, {flexBasis: MIN_FIELD_WIDTH * fontScale}];
  return (
    <View style={styles.pair}>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md},
  field: {flexGrow: 1, flexShrink: 1},
});
