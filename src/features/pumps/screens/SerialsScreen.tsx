import {WHEREABOUTS} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {
  Button,
  ButtonBar,
  ChipMenu,
  ChipStrip,
  LookupChip,
  Screen,
  SearchBox,
  useRouter,
  useIsWide,
  useSearch,
  useSelection,
} from '../../../shared';
import {modelLookup} from '../../catalog';
import {useOpenLabels} from '../../documents';
import {ExportButton} from '../../exports';
import {OpenImportButton} from '../../imports';
import {userLookup} from '../../users';
import {DispatchSheet} from '../components/DispatchSheet';
import {PumpList} from '../components/PumpList';

const dealerLookup = userLookup('dealer');

export function SerialsScreen({
  dealerId,
  modelId,
  ...params
}: ScreenParams['Serials']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const openLabels = useOpenLabels();
  const search = useSearch();
  const status = WHEREABOUTS.find(value => value === params.status);
  const query = {q: search.q, status, dealerId, modelId};
  const pumps = usePages(pumpsApi.list, {query});
  const firstPump = pumps.outdated ? undefined : pumps.data?.[0];
  const selection = useSelection(pumps.data ?? [], pump => pump.serial);
  const count = selection.selectedKeys.length;
  const [isSelecting, setIsSelecting] = useState(false);
  const [isDispatchOpen, setIsDispatchOpen] = useState(false);

  function endSelection(): void {
    selection.clearSelection();
    setIsSelecting(false);
    setIsDispatchOpen(false);
  }

  const selectButton = isSelecting
    ? {label: t('pumps.selectShown'), onPress: selection.selectAll}
    : {label: t('pumps.select'), onPress: () => setIsSelecting(true)};
  const dispatchButton = {
    label: count > 0 ? t('pumps.dispatchCount', {count}) : t('pumps.dispatch'),
    onPress: () => setIsDispatchOpen(true),
  };
  const labelsButton = {
    label: t('nav.Labels'),
    onPress: () => openLabels(selection.selectedKeys),
  };
  // A phone's footer has room for two buttons in a row.
  const footer = isWide ? (
    <ButtonBar buttons={[selectButton, labelsButton, dispatchButton]} />
  ) : (
    <>
      {count > 0 && <Button kind="outline" {...labelsButton} />}
      <ButtonBar buttons={[selectButton, dispatchButton]} />
    </>
  );

  return (
    <Screen
      title={t('nav.Serials')}
      layout="list"
      actions={
        <>
          <OpenImportButton kind="serials" />
          <ExportButton name="serials" request={{query}} />
          {isSelecting && (
            <Button
              kind="plain"
              label={t('common.cancel')}
              onPress={endSelection}
            />
          )}
        </>
      }
      footer={footer}>
      <PumpList
        rows={pumps}
        showsParties
        selection={isSelecting ? selection : undefined}
        controls={
          <>
            <SearchBox search={search} placeholder={t('pumps.search')} />
            <ChipStrip>
              <ChipMenu
                label={t('common.status')}
                value={status}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...WHEREABOUTS.map(value => ({
                    value,
                    label: t(`pumps.at.${value}`),
                  })),
                ]}
                onChange={value => router.setParams({status: value})}
              />
              <LookupChip
                label={t('common.role.dealer')}
                lookup={dealerLookup}
                value={dealerId}
                valueLabel={firstPump?.dealerName}
                onChange={value => router.setParams({dealerId: value})}
              />
              <LookupChip
                label={t('common.model')}
                lookup={modelLookup}
                value={modelId}
                valueLabel={firstPump?.model.name}
                onChange={value => router.setParams({modelId: value})}
              />
            </ChipStrip>
          </>
        }
        filtered={[search.q, status, dealerId, modelId].some(Boolean)}
        empty={{
          icon: 'barcode-outline',
          title: t('pumps.noSerials'),
          hint: t('pumps.noSerialsHint'),
          action: {
            label: t('nav.Imports'),
            onPress: () => router.openScreen('Imports', {kind: 'serials'}),
          },
        }}
      />
      {isDispatchOpen && (
        <DispatchSheet
          serials={selection.selectedKeys}
          onSent={endSelection}
          onClose={() => setIsDispatchOpen(false)}
        />
      )}
    </Screen>
  );
}
