import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Badge, Row, Tappable, useIsWide} from '../../../shared';
import {Colors, Size, Spacing} from '../../../theme';
import type {BarsProps, ChartBar} from '../chartData';

interface BarProps {
  bar: ChartBar;
}

function BarLabel({bar}: BarProps): ReactElement {
  return (
    <Row wrap style={styles.label}>
      <AppText size="sm" style={styles.labelText}>
        {bar.label}
      </AppText>
      {bar.warning ? <Badge tone="red" label={bar.warning} /> : null}
    </Row>
  );
}

function BarSegments({bar}: BarProps): ReactElement[] {
  return bar.segments
    .filter(({fraction}) => fraction > 0)
    .map(({figure, color, fraction}, index) => (
      <View
        key={figure}
        style={[
          index > 0 && styles.divider,
          {width: `${fraction * 100}%`, backgroundColor: color},
        ]}
      />
    ));
}

/** The label, bar and value share one line. */
function WideBar({bar}: BarProps): ReactElement {
  return (
    <Row gap="md">
      <BarLabel bar={bar} />
      <View style={[styles.track, styles.wideTrack]}>
        <BarSegments bar={bar} />
      </View>
      <AppText bold align="right" style={styles.wideValue}>
        {bar.valueText}
      </AppText>
    </Row>
  );
}

/** The label and value are above the bar. */
function NarrowBar({bar}: BarProps): ReactElement {
  return (
    <>
      <Row>
        <BarLabel bar={bar} />
        <AppText bold>{bar.valueText}</AppText>
      </Row>
      <View style={styles.track}>
        <BarSegments bar={bar} />
      </View>
    </>
  );
}

export function HorizontalBars({bars, onPress}: BarsProps): ReactElement[] {
  const Bar = useIsWide() ? WideBar : NarrowBar;
  return bars.map(bar => (
    <Tappable
      key={bar.key}
      onPress={() => onPress(bar.row)}
      style={styles.target}>
      <Bar bar={bar} />
    </Tappable>
  ));
}

const styles = StyleSheet.create({
  target: {
    minHeight: Size.touch,
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingVertical: Spacing.xs,
  },
  label: {flex: 1, rowGap: 0},
  labelText: {flexShrink: 1},
  track: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: Colors.sunken,
    borderRadius: Spacing.xs,
  },
  wideTrack: {flex: 1.6, height: 20},
  wideValue: {width: '11%'},
  divider: {borderLeftWidth: 2, borderColor: Colors.surface},
});
