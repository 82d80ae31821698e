import {mapValues} from 'lodash-es';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Spacing} from '../../../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof Spacing;
  grow?: boolean;
}

export function Column({gap, grow, style, ...rest}: ColumnProps): ReactElement {
  return (
    <View
      {...rest}
      style={[gap && gapStyles[gap], grow && styles.grow, style]}
    />
  );
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const gapStyles = StyleSheet.create(mapValues(Spacing, gap => ({gap})));

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
