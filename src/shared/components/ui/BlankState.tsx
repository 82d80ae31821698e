import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Spacing, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {TintedIcon, type IconName} from './Icon';

export interface BlankStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: ButtonProps;
}

export function BlankState({
  icon,
  tone,
  title,
  hint,
  action,
}: BlankStateProps): ReactElement {
  return (
    <View style={styles.blank}>
      <TintedIcon name={icon} tone={tone} size={64} round />
      <AppText size="lg" bold align="center">
        {title}
      </AppText>
      {hint ? (
        <AppText soft align="center">
          {hint}
        </AppText>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: Spacing.md,
    paddingVertical: Spacing.xxxl,
    paddingHorizontal: Spacing.lg,
  },
});
