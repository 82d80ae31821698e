import {
  can,
  dayInIndia,
  formatRupees,
  SPARE_ORDER_STATUSES,
  type SpareOrder,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  ChipChoice,
  ChipStrip,
  RecordList,
  Screen,
  SearchBox,
  useRouter,
  useSearch,
  type TableColumn,
} from '../../../shared';
import {SpareOrderBadge} from '../components/SpareOrderBadge';
import {SpareOrderCard} from '../components/SpareOrderCard';
import {formatLinesSummary} from '../spares.utils';

export function SpareOrdersScreen(
  params: ScreenParams['SpareOrders'],
): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const isStation = can(useProfile().role, 'orderSpares');
  const search = useSearch();
  const status = SPARE_ORDER_STATUSES.find(value => value === params.status);
  const orders = usePages(sparesApi.list, {query: {q: search.q, status}});
  const newOrderAction = {
    label: t('spares.newOrder'),
    onPress: (): void => router.openScreen('SpareOrderForm'),
  };

  const columns: TableColumn<SpareOrder>[] = [
    {title: t('spares.order'), cell: order => order.number, bold: true},
    {
      title: t('common.date'),
      cell: order => dayText(dayInIndia(order.createdAt)),
    },
    isStation
      ? {title: t('spares.complaint'), cell: order => order.complaintNumber}
      : {title: t('common.role.ss'), cell: order => order.ssName, flex: 2},
    {
      title: t('catalog.parts'),
      cell: order => formatLinesSummary(t, order.lines),
      flex: 4,
    },
    {
      title: t('common.status'),
      cell: order => <SpareOrderBadge status={order.status} />,
      flex: 1.2,
    },
    {
      title: t('common.total'),
      cell: order => formatRupees(order.total),
      align: 'right',
      bold: true,
    },
  ];

  return (
    <Screen
      title={t('nav.SpareOrders')}
      layout="list"
      actions={
        isStation && <Button kind="plain" icon="add" {...newOrderAction} />
      }>
      <RecordList
        rows={orders}
        keyOf={order => order.id}
        onOpen={({id}) => router.openScreen('SpareOrder', {id})}
        controls={
          <>
            <SearchBox
              search={search}
              placeholder={t(
                isStation ? 'spares.search' : 'spares.searchAllStations',
              )}
            />
            <ChipStrip>
              <ChipChoice
                label={t('common.status')}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...SPARE_ORDER_STATUSES.map(value => ({
                    value,
                    label: t(`spares.status.${value}`),
                  })),
                ]}
                value={status}
                onChange={value => router.setParams({status: value})}
              />
            </ChipStrip>
          </>
        }
        card={(order, open) => <SpareOrderCard order={order} onPress={open} />}
        columns={columns}
        filtered={Boolean(search.q || status)}
        empty={{
          icon: 'cog-outline',
          title: t('spares.empty'),
          hint: t(
            isStation ? 'spares.emptyHint' : 'spares.emptyHintAllStations',
          ),
          action: isStation ? newOrderAction : undefined,
        }}
      />
    </Screen>
  );
}
