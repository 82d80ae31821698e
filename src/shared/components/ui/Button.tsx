import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Colors, Radius, Size, Spacing} from '../../../theme';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'outline' | 'plain';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Takes an equal share of its row; with large text, a whole line of a wrapping row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const growStyle = useHasLargeText() ? styles.fullWidth : styles.grow;
  const color = kind === 'primary' ? Colors.onPrimary : Colors.primary;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[kind], grow && growStyle]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText bold color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.control,
  },
  primary: {backgroundColor: Colors.primary},
  outline: {
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.primary,
  },
  plain: {
    minHeight: Size.touch,
    minWidth: Size.touch,
    paddingHorizontal: Spacing.sm,
    gap: Spacing.xs,
  },
  grow: {flex: 1},
  fullWidth: {width: '100%', flexShrink: 1},
  label: {flexShrink: 1},
});
