import {formatCount} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {stockApi} from '../../../services/api/endpoints/stock.api';
import {
  Badge,
  Button,
  Column,
  dotted,
  Screen,
  Summary,
  useRouter,
} from '../../../shared';
import {SerialScanner} from '../../scan';

interface ScanResult {
  serial: string;
  isDuplicate: boolean;
}

/** Receives each scanned pump at once and keeps the camera open for the next. */
export function ReceiveByScanScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const counts = useRecord(stockApi.counts, {}).data;
  const [receivedCount, setReceivedCount] = useState(0);
  const [lastResult, setLastResult] = useState<ScanResult>();

  async function receivePump(serial: string): Promise<void> {
    const {count} = await stockApi.receive({body: {serials: [serial]}});
    setReceivedCount(previous => previous + count);
    setLastResult({serial, isDuplicate: count === 0});
  }

  return (
    <Screen
      title={t('stock.scanTitle')}
      layout="form"
      actions={
        <Button kind="plain" label={t('common.done')} onPress={router.goBack} />
      }
      footer={
        lastResult && (
          <Column aria-live="polite">
            <Summary
              title={lastResult.serial}
              subtitle={dotted(
                t('stock.received', {count: receivedCount}),
                counts &&
                  t('stock.remaining', {total: formatCount(counts.toReceive)}),
              )}
              trailing={
                lastResult.isDuplicate ? (
                  <Badge tone="amber" label={t('stock.scanDuplicate')} />
                ) : (
                  <Badge tone="green" label={t('stock.scanReceived')} />
                )
              }
            />
          </Column>
        )
      }>
      <SerialScanner onSerial={receivePump} submitLabel={t('stock.receive')} />
    </Screen>
  );
}
