import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {Screen, useGo} from '../../../shared';
import {SerialScanner} from '../components/SerialScanner';
import {useSerialLookup} from '../hooks/useSerialLookup';

export function ScanScreen(): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const openPump = useSerialLookup(serial => go.to('Pump', {serial}));

  return (
    <Screen title={t('scan.title')} layout="form">
      <SerialScanner onSerial={openPump} />
    </Screen>
  );
}
