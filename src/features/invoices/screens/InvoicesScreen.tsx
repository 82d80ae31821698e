import {
  dayInIndia,
  formatRupees,
  INVOICE_STATUSES,
  PAYERS,
  type InvoiceRow,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {invoicesApi} from '../../../services/api/endpoints/invoices.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  ChipChoice,
  ChipStrip,
  dotted,
  RecordList,
  ReportFilterChip,
  Screen,
  SearchBox,
  useRouter,
  useSearch,
} from '../../../shared';
import {ExportButton} from '../../exports';
import {InvoiceBadge} from '../components/InvoiceBadge';
import {InvoiceCard} from '../components/InvoiceCard';

export function InvoicesScreen(params: ScreenParams['Invoices']): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const isStation = useProfile().role === 'ss';
  const search = useSearch();
  const {ssId, from, to, branchId} = params;
  const status = INVOICE_STATUSES.find(value => value === params.status);
  const payer = PAYERS.find(value => value === params.payer);
  const reportFilters = {ssId, payer, from, to, branchId};
  const query = {...reportFilters, status, q: search.q};
  const invoices = usePages(invoicesApi.list, {query});

  const formatDate = (invoice: InvoiceRow): string =>
    dayText(dayInIndia(invoice.issuedAt ?? invoice.createdAt));
  const getOtherParty = (invoice: InvoiceRow): string =>
    isStation ? (invoice.customerName ?? invoice.serial) : invoice.stationName;

  return (
    <Screen
      title={t('nav.Invoices')}
      layout="list"
      actions={
        <>
          <ExportButton name="invoices" request={{query}} />
          <Button
            kind="plain"
            icon="document-text-outline"
            label={t('invoices.statement')}
            onPress={() => router.openScreen('Statements')}
          />
        </>
      }>
      <RecordList
        rows={invoices}
        keyOf={invoice => invoice.id}
        onOpen={({id}) => router.openScreen('Invoice', {id})}
        controls={
          <>
            <SearchBox search={search} placeholder={t('invoices.search')} />
            <ChipStrip>
              <ReportFilterChip params={reportFilters} />
              <ChipChoice
                label={t('common.status')}
                value={status}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...INVOICE_STATUSES.map(value => ({
                    value,
                    label: t(`invoices.status.${value}`),
                  })),
                ]}
                onChange={value => router.setParams({status: value})}
              />
            </ChipStrip>
          </>
        }
        card={invoice => (
          <InvoiceCard
            invoice={invoice}
            subtitle={`${dotted(invoice.complaintNumber, formatDate(invoice))}\n${getOtherParty(invoice)}`}
          />
        )}
        columns={[
          {
            title: t('invoices.invoice'),
            cell: row => row.number ?? '–',
            bold: true,
            flex: 1.4,
          },
          {title: t('common.date'), cell: formatDate},
          {title: t('complaints.complaint'), cell: row => row.complaintNumber},
          {
            title: t(isStation ? 'common.role.customer' : 'complaints.station'),
            cell: getOtherParty,
            flex: 2,
          },
          {title: t('jobs.payer'), cell: row => t(`common.role.${row.payer}`)},
          {
            title: t('common.status'),
            cell: row => <InvoiceBadge status={row.status} />,
            flex: 1.4,
          },
          {
            title: t('common.total'),
            cell: row => formatRupees(row.total),
            align: 'right',
            bold: true,
          },
        ]}
        filtered={Object.values(query).some(Boolean)}
        empty={{
          icon: 'receipt-outline',
          title: t('invoices.none'),
          hint: t('invoices.noneHint'),
          action: isStation
            ? {
                label: t('nav.WorkQueue'),
                onPress: () => router.openScreen('WorkQueue'),
              }
            : undefined,
        }}
      />
    </Screen>
  );
}
