import {
  AppError,
  fieldError,
  isTransientError,
  ScannedSerial,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {
  Column,
  SubmitButton,
  TextField,
  useIsWide,
  useSchemaForm,
} from '../../../shared';
import {CameraPane} from './CameraPane';

// A USB barcode scanner types a label's whole link into the field.
const SerialEntry = v.object({serial: ScannedSerial});

interface SerialScannerProps {
  /** A non-transient AppError that it throws is shown beside the field. */
  onSerial(serial: string): unknown;
  submitLabel?: string;
}

/** The QR camera above a field for manual serial entry. */
export function SerialScanner({
  onSerial,
  submitLabel,
}: SerialScannerProps): ReactElement {
  const {t} = useTranslator();
  const isWide = useIsWide();

  const form = useSchemaForm(SerialEntry, {
    defaults: {serial: ''},
    async onSubmit({serial}): Promise<void> {
      try {
        await onSerial(serial);
      } catch (error) {
        throw error instanceof AppError && !isTransientError(error)
          ? fieldError('serial', error.code, error.details)
          : error;
      }
      form.setValue('serial', '');
    },
  });

  function submitScannedSerial(serial: string): Promise<void> {
    form.setValue('serial', serial);
    return form.submit();
  }

  return (
    <Column gap="md">
      <CameraPane onSerial={submitScannedSerial} />
      <TextField
        form={form}
        name="serial"
        kind="code"
        label={t('common.serial')}
        hint={t('scan.serialHint')}
        autoFocus={isWide}
        submits
      />
      <SubmitButton form={form} submitLabel={submitLabel ?? t('scan.find')} />
    </Column>
  );
}
