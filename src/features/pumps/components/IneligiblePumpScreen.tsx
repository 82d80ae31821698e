import type {
  ClaimErrorCode,
  ClaimPurpose,
  ComplaintErrorCode,
  Pump,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Button, Screen, useRouter} from '../../../shared';
import {ClaimErrorCallout} from './ClaimErrorCallout';
import {PumpCard} from './PumpCard';

interface IneligiblePumpScreenProps {
  purpose: ClaimPurpose | 'complaint';
  pump: Pump;
  errorCode: ClaimErrorCode | ComplaintErrorCode;
}

/** Replaces a form that the server would reject for `pump`. */
export function IneligiblePumpScreen({
  purpose,
  pump,
  errorCode,
}: IneligiblePumpScreenProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  return (
    <Screen
      title={t(`pumps.action.${purpose}`)}
      layout="form"
      footer={
        <Button
          label={t('pumps.scanAnother')}
          onPress={() => router.replaceScreen('ScanFor', {purpose})}
        />
      }>
      <ClaimErrorCallout code={errorCode} pump={pump} />
      <PumpCard pump={pump} />
      <Button
        kind="outline"
        label={t('pumps.open')}
        onPress={() => router.replaceScreen('Pump', {serial: pump.serial})}
      />
    </Screen>
  );
}
