import {AppError, fieldError, isPassing, ScannedSerial} from '@pumpsetu/domain';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import * as v from 'valibot';
import {useWording} from '../../../i18n';
import {
  Column,
  SubmitButton,
  TextField,
  useIsWide,
  useSchemaForm,
} from '../../../shared';
import {CameraPane} from './CameraPane';

// A desk's hand scanner types a label's whole link into the field.
const SerialEntry = v.object({serial: ScannedSerial});

interface SerialScannerProps {
  /** A refusal that it throws is shown beside the field. */
  onSerial(serial: string): unknown;
  submitLabel?: string;
}

/** The camera, over a field for when there is no code or no camera. */
export function SerialScanner({
  onSerial,
  submitLabel,
}: SerialScannerProps): ReactElement {
  const {t} = useWording();
  const focused = useIsFocused();
  const wide = useIsWide();
  const [tries, setTries] = useState(0);

  const form = useSchemaForm(SerialEntry, {
    defaults: {serial: ''},
    async onSubmit({serial}): Promise<void> {
      try {
        await onSerial(serial);
      } catch (error) {
        throw error instanceof AppError && !isPassing(error)
          ? fieldError('serial', error.code, error.details)
          : error;
      }
      form.setValue('serial', '');
    },
  });

  function takeScanned(serial: string): Promise<void> {
    form.setValue('serial', serial);
    return form.submit();
  }

  return (
    <Column gap="md">
      <CameraPane
        key={`${focused}/${tries}`}
        on={focused}
        onSerial={takeScanned}
        onRetry={() => setTries(tries + 1)}
      />
      <TextField
        form={form}
        name="serial"
        kind="code"
        label={t('common.serial')}
        hint={t('scan.serialHint')}
        autoFocus={wide}
        submits
      />
      <SubmitButton form={form} submitLabel={submitLabel ?? t('scan.find')} />
    </Column>
  );
}
