import {formatRupees} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {statementsApi} from '../../../services/api/endpoints/statements.api';
import {
  AppText,
  Callout,
  dotted,
  RecordList,
  Screen,
  SearchBox,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';
import {MonthStepper} from '../components/MonthStepper';
import {PaymentStatus} from '../components/PaymentStatus';

interface StationTotalsScreenProps {
  month: string;
}

export function StationTotalsScreen({
  month,
}: StationTotalsScreenProps): ReactElement {
  const {t, monthText} = useTranslator();
  const router = useRouter();
  const search = useSearch();
  const stations = usePages(statementsApi.stations, {
    params: {month},
    query: {q: search.q},
  });
  const previousMonth = stations.firstPage?.previousMonth;

  return (
    <Screen title={t('nav.Statements')} layout="list">
      <RecordList
        rows={stations}
        keyOf={station => station.ssId}
        onOpen={({ssId}) => router.openScreen('Statements', {month, ssId})}
        controls={
          <>
            <SearchBox
              search={search}
              placeholder={t('statements.searchStations')}
            />
            <MonthStepper month={month} />
          </>
        }
        header={
          previousMonth &&
          previousMonth.owed > 0 && (
            <Callout
              tone="amber"
              icon="time-outline"
              message={t('statements.stillDue', {
                amount: formatRupees(previousMonth.owed),
                month: monthText(previousMonth.month),
              })}
              action={{
                label: t('statements.showMonth'),
                onPress: () => router.setParams({month: previousMonth.month}),
              }}
            />
          )
        }
        card={(station, open) => (
          <SummaryCard
            icon="storefront-outline"
            title={station.ssName}
            subtitle={dotted(
              station.branchName,
              t('statements.invoiceCount', {count: station.invoiceCount}),
            )}
            trailing={
              <>
                <AppText bold>
                  {formatRupees(station.owed > 0 ? station.owed : station.paid)}
                </AppText>
                <PaymentStatus isPaid={station.owed === 0} />
              </>
            }
            onPress={open}
          />
        )}
        columns={[
          {
            title: t('common.role.ss'),
            cell: station => station.ssName,
            bold: true,
            flex: 2,
          },
          {title: t('common.branch'), cell: station => station.branchName},
          {
            title: t('common.status'),
            cell: station => <PaymentStatus isPaid={station.owed === 0} />,
          },
          {
            title: t('nav.Invoices'),
            cell: station => station.invoiceCount,
            align: 'right',
          },
          {
            title: t('statements.billed'),
            cell: station => formatRupees(station.billed),
            align: 'right',
          },
          {
            title: t('payouts.status.paid'),
            cell: station => formatRupees(station.paid),
            align: 'right',
          },
          {
            title: t('payouts.status.due'),
            cell: station => formatRupees(station.owed),
            align: 'right',
            bold: true,
          },
        ]}
        filtered={search.q !== ''}
        empty={{
          icon: 'document-text-outline',
          title: t('statements.noInvoices'),
          hint: t('statements.noInvoicesHint'),
        }}
      />
    </Screen>
  );
}
