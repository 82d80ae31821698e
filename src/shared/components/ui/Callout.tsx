import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Radius, Size, Spacing, Tones, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';

interface CalloutProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
}

export function Callout({
  tone,
  title,
  message,
  icon,
  action,
}: CalloutProps): ReactElement {
  const {ink, tint} = Tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.callout, {backgroundColor: tint}]}>
      {icon && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        {title ? (
          <AppText size="lg" bold color={ink}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText size="sm" color={ink}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

interface ErrorCalloutProps {
  error: unknown;
  onRetry?(): void;
}

export function ErrorCallout({
  error,
  onRetry,
}: ErrorCalloutProps): ReactElement | null {
  const {t, errorText} = useTranslator();
  return error ? (
    <Callout
      tone="red"
      icon="alert-circle"
      message={errorText(error)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  ) : null;
}

const styles = StyleSheet.create({
  callout: {
    minHeight: Size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.control,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    paddingVertical: Spacing.sm,
  },
});
