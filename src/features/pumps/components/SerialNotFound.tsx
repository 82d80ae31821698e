import {AppError} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {BlankState} from '../../../shared';

/** True if a lookup failed because the serial is unknown or malformed. */
export function isUnknownSerialError(error: unknown): boolean {
  return (
    error instanceof AppError &&
    (error.code === 'serial_not_recognised' || error.code === 'invalid_input')
  );
}

interface SerialNotFoundProps {
  serial: string;
  onScanAnother(): void;
}

export function SerialNotFound({
  serial,
  onScanAnother,
}: SerialNotFoundProps): ReactElement {
  const {t, problemText} = useTranslator();
  return (
    <BlankState
      icon="help-circle-outline"
      tone="amber"
      title={problemText({code: 'serial_not_recognised'})}
      hint={t('pumps.notFoundHint', {serial})}
      action={{label: t('pumps.scanAnother'), onPress: onScanAnother}}
    />
  );
}
