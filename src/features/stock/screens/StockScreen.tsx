import {can, formatCount} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages, useRecord} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {stockApi} from '../../../services/api/endpoints/stock.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  Column,
  dotted,
  Screen,
  SearchBox,
  Segments,
  useRouter,
  useSearch,
  useSelection,
} from '../../../shared';
import {PumpList} from '../../pumps';
import {PendingCards} from '../../sync';
import {ReceiveBar} from '../components/ReceiveBar';

const STOCK_STATUSES = ['dispatched', 'with_dealer'] as const;

export function StockScreen(params: ScreenParams['Stock']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const canReceive = can(useProfile().role, 'receiveStock');
  const search = useSearch();
  const {data: counts, reload: reloadCounts} = useRecord(stockApi.counts, {});
  const dispatchedCount = counts?.toReceive ?? 0;
  const hasDelivery = canReceive && dispatchedCount > 0;
  const status =
    STOCK_STATUSES.find(value => value === params.status) ??
    (hasDelivery ? 'dispatched' : 'with_dealer');
  const isReceiving = hasDelivery && status === 'dispatched';
  const pumps = usePages(pumpsApi.list, {query: {q: search.q, status}});
  // While a segment loads, `pumps.data` still holds the rows of the other one.
  const hasOtherStatus = pumps.data?.some(pump => pump.whereabouts !== status);
  const rows = hasOtherStatus ? undefined : pumps.data;
  const selection = useSelection(rows ?? [], pump => pump.serial);

  return (
    <Screen
      title={t(canReceive ? 'stock.title' : 'stock.dealerTitle')}
      layout="list"
      actions={
        <Button
          kind="plain"
          icon="cart-outline"
          label={t('nav.Sales')}
          onPress={() => router.openScreen('Sales')}
        />
      }
      footer={
        isReceiving && (
          <ReceiveBar
            selectedSerials={selection.selectedKeys}
            dispatchedCount={dispatchedCount}
            onReceived={selection.clearSelection}
          />
        )
      }>
      <PumpList
        rows={{
          ...pumps,
          data: rows,
          reload: () => Promise.all([pumps.reload(), reloadCounts()]),
        }}
        selection={isReceiving ? selection : undefined}
        controls={
          <Column gap="md">
            <SearchBox search={search} placeholder={t('common.serial')} />
            <Segments
              label={t('common.status')}
              value={status}
              options={[
                {
                  value: 'dispatched',
                  label: dotted(
                    t('pumps.own.dispatched'),
                    counts && formatCount(counts.toReceive),
                  ),
                },
                {
                  value: 'with_dealer',
                  label: dotted(
                    t('stock.inStock'),
                    counts && formatCount(counts.inStock),
                  ),
                },
              ]}
              onChange={value => router.setParams({status: value})}
            />
          </Column>
        }
        header={status === 'with_dealer' && <PendingCards kinds={['sale']} />}
        filtered={search.q !== ''}
        empty={{
          icon: 'cube-outline',
          title: t(`stock.none.${status}`),
          hint: t(`stock.noneHint.${status}`),
          action: {
            kind: 'outline',
            label: t('stock.contactBranch'),
            onPress: () => router.openScreen('Help'),
          },
        }}
      />
    </Screen>
  );
}
