import {dayInIndia, formatRupees, type StatementLine} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {statementsApi} from '../../../services/api/endpoints/statements.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  dotted,
  RecordList,
  Screen,
  SummaryCard,
  useRouter,
} from '../../../shared';
import {formatPayment} from '../../payouts';
import {MonthStepper} from '../components/MonthStepper';
import {MonthTotals} from '../components/MonthTotals';
import {PaymentStatus} from '../components/PaymentStatus';
import {StatementOverview} from '../components/StatementOverview';

interface StationStatementScreenProps {
  month: string;
  ssId: string;
}

export function StationStatementScreen({
  month,
  ssId,
}: StationStatementScreenProps): ReactElement {
  const translator = useTranslator();
  const {t, dayText} = translator;
  const router = useRouter();
  const isOwn = useProfile().id === ssId;
  const lines = usePages(statementsApi.get, {params: {month}, query: {ssId}});
  const {firstPage: statement, outdated} = lines;

  function formatDate(line: StatementLine): string {
    return dayText(dayInIndia(line.issuedAt));
  }

  return (
    <Screen
      title={statement && !isOwn ? statement.ssName : t('statements.title')}
      layout="list">
      <RecordList
        // The previous month's amounts must not appear under the new month's name.
        rows={outdated ? {...lines, data: undefined} : lines}
        keyOf={line => line.invoiceId}
        onOpen={line => router.openScreen('Invoice', {id: line.invoiceId})}
        header={
          <>
            {statement && <StatementOverview statement={statement} />}
            <MonthStepper month={month} />
            {statement && !outdated && statement.billed > 0 && (
              <MonthTotals statement={statement} />
            )}
          </>
        }
        card={(line, open) => (
          <SummaryCard
            title={line.number}
            subtitle={dotted(line.serial, formatDate(line))}
            trailing={
              <>
                <AppText bold>{formatRupees(line.total)}</AppText>
                <PaymentStatus isPaid={line.paidOn !== null} />
              </>
            }
            onPress={open}>
            {line.paidOn ? (
              <AppText size="sm">{formatPayment(translator, line)}</AppText>
            ) : null}
          </SummaryCard>
        )}
        columns={[
          {
            title: t('statements.invoice'),
            cell: line => line.number,
            bold: true,
            flex: 1.4,
          },
          {title: t('common.date'), cell: formatDate},
          {title: t('common.serial'), cell: line => line.serial},
          {
            title: t('common.status'),
            cell: line => <PaymentStatus isPaid={line.paidOn !== null} />,
          },
          {
            title: t('payouts.payment'),
            cell: line => formatPayment(translator, line),
            flex: 2,
          },
          {
            title: t('common.amount'),
            cell: line => formatRupees(line.total),
            align: 'right',
            bold: true,
          },
        ]}
        empty={{
          icon: 'document-text-outline',
          title: t('statements.noInvoices'),
          hint: t('statements.noInvoicesHint'),
        }}
      />
    </Screen>
  );
}
