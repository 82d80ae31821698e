import {can, SALE_SUBSETS} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {salesApi} from '../../../services/api/endpoints/sales.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  Button,
  ChipChoice,
  ChipStrip,
  dotted,
  openDestination,
  RecordList,
  ReportFilterChip,
  Screen,
  SearchBox,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';
import {ExportButton} from '../../exports';
import {PendingCards, usePendingItems} from '../../sync';
import {SaleBadge} from '../components/SaleBadge';

export function SalesScreen(params: ScreenParams['Sales']): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const profile = useProfile();
  const search = useSearch();
  const {sellerId, modelId, mfgMonth, from, to, branchId} = params;
  const subset = SALE_SUBSETS.find(value => value === params.subset);
  const filters = {sellerId, modelId, mfgMonth, from, to, branchId};
  const hasFilters = [subset, ...Object.values(filters)].some(Boolean);
  const subsetChoice = subset === 'not_reversed' ? undefined : subset;
  const query = {q: search.q, subset, ...filters};
  const sales = usePages(salesApi.list, {query});
  const hasPendingSales = usePendingItems(['sale']).length > 0;
  const addButton = can(profile.role, 'recordSale')
    ? {label: t('sales.add'), onPress: () => openDestination(router, 'NewSale')}
    : undefined;

  return (
    <Screen
      title={t('nav.Sales')}
      layout="list"
      actions={
        <>
          <ExportButton name="sales" request={{query}} />
          {addButton && <Button kind="plain" icon="add" {...addButton} />}
        </>
      }>
      <RecordList
        rows={sales}
        keyOf={sale => sale.id}
        onOpen={({serial}) => router.openScreen('Pump', {serial})}
        controls={
          <>
            <SearchBox search={search} placeholder={t('sales.search')} />
            <ChipStrip>
              <ReportFilterChip
                params={subsetChoice ? filters : {...filters, subset}}
              />
              <ChipChoice
                label={t('common.status')}
                value={subsetChoice}
                options={[
                  {value: undefined, label: t('common.all')},
                  {value: 'unregistered', label: t('sales.unregistered')},
                  {value: 'registered', label: t('pumps.at.registered')},
                ]}
                onChange={value => router.setParams({subset: value})}
              />
            </ChipStrip>
          </>
        }
        header={<PendingCards kinds={['sale']} />}
        card={(sale, onPress) => (
          <SummaryCard
            title={sale.customerName}
            subtitle={sale.serial}
            trailing={<SaleBadge sale={sale} />}
            onPress={onPress}>
            <AppText size="sm" soft>
              {dotted(
                sale.modelName,
                dayText(sale.saleDate),
                sale.invoiceNo,
                sale.sellerId !== profile.id && sale.sellerName,
              )}
            </AppText>
          </SummaryCard>
        )}
        columns={[
          {title: t('common.date'), cell: sale => dayText(sale.saleDate)},
          {
            title: t('common.serial'),
            cell: sale => sale.serial,
            bold: true,
            flex: 1.2,
          },
          {title: t('common.model'), cell: sale => sale.modelName, flex: 1.6},
          {
            title: t('common.role.customer'),
            cell: sale => dotted(sale.customerName, sale.customerMobile),
            flex: 2,
          },
          {title: t('sales.invoiceNo'), cell: sale => sale.invoiceNo},
          {title: t('sales.seller'), cell: sale => sale.sellerName, flex: 1.4},
          {
            title: t('common.status'),
            cell: sale => <SaleBadge sale={sale} />,
            flex: 1.3,
          },
        ]}
        filtered={search.q !== '' || hasFilters}
        empty={
          hasPendingSales
            ? null
            : {
                icon: 'cart-outline',
                title: t('sales.none'),
                hint: t('sales.noneHint'),
                action: addButton,
              }
        }
      />
    </Screen>
  );
}
