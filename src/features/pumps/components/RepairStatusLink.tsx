import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Tappable} from '../../../shared';
import {Radius, Size, Spacing, Tones} from '../../../theme';
import type {RepairStatus} from '../hooks/useRepairStatus';

export function RepairStatusLink({
  icon,
  tone,
  label,
  onPress,
}: RepairStatus): ReactElement {
  const {ink, tint} = Tones[tone];
  return (
    <Tappable onPress={onPress} style={[styles.link, {backgroundColor: tint}]}>
      <Icon name={icon} color={ink} />
      <AppText size="sm" bold color={ink} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: Size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.control,
  },
  label: {flex: 1},
});
