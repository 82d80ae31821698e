import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Colors, Radius, Spacing, Tones} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface TimelineStep {
  title: string;
  subtitle?: string;
  state: 'completed' | 'current' | 'upcoming' | 'failed';
}

const MARKERS: Record<TimelineStep['state'], {name: IconName; color: string}> =
  {
    completed: {name: 'checkmark-circle', color: Colors.done},
    current: {name: 'radio-button-on', color: Colors.current},
    upcoming: {name: 'ellipse-outline', color: Colors.control},
    failed: {name: 'close-circle', color: Tones.red.ink},
  };

interface TimelineProps {
  steps: TimelineStep[];
}

/** A record's statuses in chronological order, joined by a vertical line. */
export function Timeline({steps}: TimelineProps): ReactElement {
  return (
    <View role="list">
      {steps.map(({title, subtitle, state}, index) => {
        const isLast = index === steps.length - 1;
        const isUpcoming = state === 'upcoming';
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon {...MARKERS[state]} size={24} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <AppText bold={!isUpcoming} soft={isUpcoming}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText size="sm" soft>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: Spacing.md},
  rail: {alignItems: 'center'},
  connector: {
    flex: 1,
    width: 2,
    backgroundColor: Colors.outline,
    borderRadius: Radius.round,
  },
  text: {flex: 1, paddingTop: 2},
  spaced: {paddingBottom: Spacing.md},
});
