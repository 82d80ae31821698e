import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {stockApi} from '../../../services/api/endpoints/stock.api';
import {
  askFirst,
  ButtonBar,
  showToast,
  useAction,
  useRouter,
} from '../../../shared';

interface ReceiveBarProps {
  /** If empty, the main button receives all `dispatchedCount` pumps. */
  selectedSerials: string[];
  dispatchedCount: number;
  onReceived(): void;
}

export function ReceiveBar({
  selectedSerials,
  dispatchedCount,
  onReceived,
}: ReceiveBarProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const hasSelection = selectedSerials.length > 0;

  function confirmReceiveAll(): Promise<boolean> {
    return askFirst({
      icon: 'cube-outline',
      tone: 'blue',
      title: t('stock.receiveAllTitle', {count: dispatchedCount}),
      message: t('stock.receiveAllMessage'),
      yes: t('stock.receive'),
    });
  }

  const receiveAction = useAction(async () => {
    if (!hasSelection && !(await confirmReceiveAll())) {
      return;
    }
    const {count} = await (hasSelection
      ? stockApi.receive({body: {serials: selectedSerials}})
      : stockApi.receiveAll({}));
    showToast(t('stock.received', {count}));
    onReceived();
  });

  return (
    <ButtonBar
      buttons={[
        {
          label: t('stock.scanTitle'),
          onPress: () => router.openScreen('ReceiveByScan'),
        },
        {
          label: hasSelection
            ? t('stock.receiveCount', {count: selectedSerials.length})
            : t('stock.receiveAll'),
          busy: receiveAction.busy,
          onPress: receiveAction.run,
        },
      ]}
    />
  );
}
