import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Radius, Spacing, Tones, type Tone} from '../../../theme';
import {AppText} from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({label, tone}: BadgeProps): ReactElement {
  const {ink, tint} = Tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: tint}]}>
      <View style={[styles.dot, {backgroundColor: ink}]} />
      <AppText size="xs" bold color={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 3,
    borderRadius: Radius.card,
  },
  dot: {width: 6, height: 6, borderRadius: Radius.round},
  label: {flexShrink: 1},
});
