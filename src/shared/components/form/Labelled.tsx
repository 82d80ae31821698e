import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import {Tones} from '../../../theme';
import {Column, Row} from '../layout/Flex';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({
  error,
  hint,
}: FieldMessageProps): ReactElement | null {
  if (!error) {
    return hint ? (
      <AppText size="xs" soft>
        {hint}
      </AppText>
    ) : null;
  }
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color={Tones.red.ink} />
      <Column grow>
        <AppText size="sm" color={Tones.red.ink}>
          {error}
        </AppText>
      </Column>
    </Row>
  );
}

interface LabelledProps extends FieldMessageProps {
  label: string;
  optional?: boolean;
  children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function Labelled({
  label,
  optional,
  error,
  hint,
  children,
}: LabelledProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Column gap="xs">
      <AppText size="sm">
        {optional ? t('common.optional', {label}) : label}
      </AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
