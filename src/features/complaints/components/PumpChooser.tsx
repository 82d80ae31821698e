import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  dotted,
  Icon,
  RecordList,
  Screen,
  SearchBox,
  SectionTitle,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';
import {Colors} from '../../../theme';

/** Lists known pumps first, since an installed pump's QR label is usually out of reach. */
export function PumpChooser(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const isCustomer = useProfile().role === 'customer';
  const search = useSearch();
  const {q} = search;
  const pumps = usePages(pumpsApi.list, {
    query: isCustomer ? {} : {q, status: q ? undefined : 'registered'},
  });

  return (
    <Screen
      title={t('complaints.raise')}
      layout="pane"
      footer={
        <Button
          kind="outline"
          icon="scan-outline"
          label={t('complaints.scanPump')}
          onPress={() =>
            router.replaceScreen('ScanFor', {purpose: 'complaint'})
          }
        />
      }>
      <RecordList
        rows={pumps}
        keyOf={pump => pump.serial}
        onOpen={({serial}) => router.replaceScreen('ComplaintForm', {serial})}
        controls={
          <>
            <SectionTitle title={t('complaints.choosePump')} />
            {!isCustomer && (
              <SearchBox
                search={search}
                placeholder={t('complaints.searchPump')}
              />
            )}
          </>
        }
        card={(pump, open) => (
          <SummaryCard
            icon="water-outline"
            tone="blue"
            title={
              isCustomer || !pump.holder ? pump.model.name : pump.holder.name
            }
            subtitle={dotted(
              pump.serial,
              !isCustomer && pump.holder && pump.model.name,
              pump.warranty?.location,
            )}
            trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
            onPress={open}
          />
        )}
        filtered={q !== ''}
        empty={{
          icon: 'water-outline',
          title: t('complaints.noPumps'),
          hint: t('complaints.noPumpsHint'),
        }}
      />
    </Screen>
  );
}
