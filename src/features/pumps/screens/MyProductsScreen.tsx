import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {
  Button,
  openDestination,
  RecordList,
  Screen,
  useGo,
} from '../../../shared';
import {PendingCards} from '../../sync';
import {OwnPumpCard} from '../components/OwnPumpCard';
import {useOwnPumps} from '../hooks/useOwnPumps';

export function MyProductsScreen(): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const {pumps, findOpenComplaint, emptyState} = useOwnPumps();

  return (
    <Screen
      title={t('nav.MyProducts')}
      layout="list"
      actions={
        <Button
          kind="plain"
          icon="add"
          label={t('pumps.add')}
          onPress={() => openDestination(go, 'NewWarranty')}
        />
      }>
      <RecordList
        rows={pumps}
        keyOf={pump => pump.serial}
        header={<PendingCards kinds={['warranty']} />}
        card={pump => (
          <OwnPumpCard
            pump={pump}
            openComplaint={findOpenComplaint(pump.serial)}
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
