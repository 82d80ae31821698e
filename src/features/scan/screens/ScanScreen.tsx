import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Screen, useRouter} from '../../../shared';
import {SerialScanner} from '../components/SerialScanner';
import {useSerialLookup} from '../hooks/useSerialLookup';

export function ScanScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const openPump = useSerialLookup(serial =>
    router.openScreen('Pump', {serial}),
  );

  return (
    <Screen title={t('scan.title')} layout="form">
      <SerialScanner onSerial={openPump} />
    </Screen>
  );
}
