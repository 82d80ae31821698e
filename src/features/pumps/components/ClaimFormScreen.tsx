import {findClaimError, type ClaimPurpose} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import type {Path} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  Callout,
  FormScreen,
  Screen,
  SummaryCard,
  TextField,
  useRouter,
  type SchemaForm,
} from '../../../shared';
import {usePendingItems} from '../../sync';
import {usePump} from '../hooks/usePump';
import {ClaimErrorCallout} from './ClaimErrorCallout';
import {IneligiblePumpScreen} from './IneligiblePumpScreen';
import {PumpCard} from './PumpCard';
import {isUnknownSerialError, SerialNotFound} from './SerialNotFound';

interface ClaimFormScreenProps<Input extends {serial: string}> {
  purpose: ClaimPurpose;
  serial: string;
  form: SchemaForm<Input>;
  submitLabel: string;
  /** Adds a serial field, and keeps the form visible whatever the lookup returns. */
  isEditingQueuedItem: boolean;
  children: ReactNode;
}

/**
 * The frame of the sale and warranty forms. The fields never wait for the
 * lookup, and are hidden only if it rules the pump out before any input.
 */
export function ClaimFormScreen<Input extends {serial: string}>({
  purpose,
  serial,
  form,
  submitLabel,
  isEditingQueuedItem,
  children,
}: ClaimFormScreenProps<Input>): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const profile = useProfile();
  const serialField = 'serial' as Path<Input>;
  const isSerialEdited = form.watch(serialField) !== serial;
  const {data: pump, error} = usePump(isSerialEdited ? undefined : serial);
  const title = t(`pumps.action.${purpose}`);
  const errorCode = pump && findClaimError(profile, pump, purpose);
  const hasInput = form.dirty || form.busy || isEditingQueuedItem;
  const isAlreadyQueued = usePendingItems([purpose]).some(
    item => item.body.serial === serial,
  );
  const openScanner = (): void => router.replaceScreen('ScanFor', {purpose});

  if (!hasInput && isUnknownSerialError(error)) {
    return (
      <Screen title={title} layout="form">
        <SerialNotFound serial={serial} onScanAnother={openScanner} />
      </Screen>
    );
  }
  // With an `error`, `pump` is a cached copy that may be outdated, so it only warns.
  if (!hasInput && !error && errorCode) {
    return (
      <IneligiblePumpScreen
        purpose={purpose}
        pump={pump}
        errorCode={errorCode}
      />
    );
  }
  return (
    <FormScreen form={form} title={title} submitLabel={submitLabel}>
      {isEditingQueuedItem && (
        <TextField
          form={form}
          name={serialField}
          kind="code"
          label={t('common.serial')}
        />
      )}
      {errorCode && !form.busy && (
        <ClaimErrorCallout code={errorCode} pump={pump} />
      )}
      {isAlreadyQueued && !isEditingQueuedItem && !form.busy && (
        <Callout
          tone="amber"
          icon="time-outline"
          message={t('sync.alreadyQueued')}
          action={{
            label: t('nav.Sync'),
            onPress: () => router.openScreen('Sync'),
          }}
        />
      )}
      {pump && <PumpCard pump={pump} />}
      {!pump && !isEditingQueuedItem && (
        <SummaryCard
          icon="water-outline"
          title={serial}
          subtitle={t(error ? 'pumps.unchecked' : 'pumps.checking')}
        />
      )}
      {children}
    </FormScreen>
  );
}
