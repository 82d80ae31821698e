import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  Button,
  openDestination,
  RecordList,
  Screen,
  useRouter,
} from '../../../shared';
import {PendingCards} from '../../sync';
import {OwnPumpCard} from '../components/OwnPumpCard';
import {useOwnPumps} from '../hooks/useOwnPumps';

export function MyProductsScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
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
          onPress={() => openDestination(router, 'NewWarranty')}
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
