import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsWide} from '../../../shared';
import {Spacing} from '../../../theme';

interface CardGridProps {
  /** Applies to the desktop layout; a phone has one column. */
  columnCount: number;
  children: ReactNode;
}

export function CardGrid({columnCount, children}: CardGridProps): ReactElement {
  const widthPercent = useIsWide() ? 100 / columnCount : 100;
  return (
    <View style={styles.grid}>
      {Children.map(children, card => (
        <View style={[styles.cell, {width: `${widthPercent}%`}]}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -Spacing.xs},
  cell: {padding: Spacing.xs},
});
