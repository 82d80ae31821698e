import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText, Tappable} from '../../../shared';
import {Colors, Spacing, Tones} from '../../../theme';
import type {BarsProps, ChartBar} from '../chartData';

const MAX_BAR_HEIGHT = 160;
// Leaves space above the tallest bar for its value and warning.
const PLOT_HEIGHT = MAX_BAR_HEIGHT + 44;

function MonthColumn({bar}: {bar: ChartBar}): ReactElement {
  return (
    <>
      <AppText size="xs" soft align="center" style={styles.month}>
        {bar.label.replace(' ', '\n')}
      </AppText>
      <View style={styles.plot}>
        {bar.warning ? (
          <AppText size="xs" bold color={Tones.red.ink}>
            {bar.warning}
          </AppText>
        ) : null}
        <AppText size="xs" bold>
          {bar.valueText}
        </AppText>
        <View style={styles.bar}>
          {bar.segments.map(({figure, color, fraction}) => (
            <View
              key={figure}
              style={{
                height: fraction * MAX_BAR_HEIGHT,
                backgroundColor: color,
              }}
            />
          ))}
        </View>
      </View>
    </>
  );
}

/** Draws `bars`, which are newest first, from right to left. */
export function MonthColumns({bars, onPress}: BarsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      contentContainerStyle={styles.columns}
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({animated: false})
      }>
      {[...bars].reverse().map(bar => (
        <Tappable
          key={bar.key}
          onPress={() => onPress(bar.row)}
          style={styles.column}>
          <MonthColumn bar={bar} />
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: {flexGrow: 1},
  // Reversed, so that a screen reader reads the month before its value.
  column: {flexGrow: 1, flexDirection: 'column-reverse'},
  plot: {
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: Spacing.xs,
    borderBottomWidth: 1,
    borderColor: Colors.outline,
  },
  bar: {
    width: 36,
    flexDirection: 'column-reverse',
    marginTop: Spacing.xs,
    overflow: 'hidden',
    borderTopLeftRadius: Spacing.xs,
    borderTopRightRadius: Spacing.xs,
  },
  month: {padding: Spacing.xs},
});
