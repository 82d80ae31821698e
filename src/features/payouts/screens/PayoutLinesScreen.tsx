import {
  can,
  dayInIndia,
  formatRupees,
  PAYOUT_STATUSES,
  type PayoutLine,
} from '@pumpsetu/domain';
import {compact} from 'lodash-es';
import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages, useRecord} from '../../../services/api';
import {payoutsApi} from '../../../services/api/endpoints/payouts.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  Checkbox,
  Column,
  dotted,
  HeroCard,
  Panel,
  RecordList,
  Row,
  Screen,
  Summary,
  type TableColumn,
  useSelection,
} from '../../../shared';
import {ExportButton} from '../../exports';
import {PaymentBar} from '../components/PaymentBar';
import {PayoutBadge} from '../components/PayoutBadge';
import {SelectAllButton} from '../components/SelectAllButton';
import {formatPayment} from '../payouts.utils';

interface PayoutLinesScreenProps {
  params: ScreenParams['Payouts'];
  filters: ReactNode;
}

export function PayoutLinesScreen({
  params,
  filters,
}: PayoutLinesScreenProps): ReactElement {
  const translator = useTranslator();
  const {t, dayText} = translator;
  const profile = useProfile();
  const isHeadOffice = can(profile.role, 'administer');
  const partnerId = isHeadOffice ? params.partnerId : profile.id;
  const status = PAYOUT_STATUSES.find(value => value === params.status);
  const query = {...params, partnerId, status};
  const lines = usePages(payoutsApi.list, {query});
  const totals = useRecord(
    payoutsApi.totals,
    partnerId ? {query: {partnerId}} : null,
  );
  const selection = useSelection(
    lines.data?.filter(line => line.status === 'due') ?? [],
    line => line.id,
  );
  const canPay = isHeadOffice && status === 'due';

  function reloadAll(): Promise<unknown> {
    return Promise.all([lines.reload(), partnerId && totals.reload()]);
  }

  function formatDate(line: PayoutLine): string {
    return dayText(dayInIndia(line.createdAt));
  }

  function formatContract(line: PayoutLine): string {
    return dotted(
      !partnerId && line.partnerName,
      line.amount < 0 ? t('payouts.contractCancelled') : line.planName,
    );
  }

  function renderCheckbox(line: PayoutLine): ReactElement {
    return (
      <Checkbox
        label={dotted(line.serial, formatRupees(line.amount))}
        checked={selection.isSelected(line)}
        onPress={() => selection.toggleItem(line)}
      />
    );
  }

  return (
    <Screen
      title={t('nav.Payouts')}
      layout="list"
      actions={
        <>
          <ExportButton name="payouts" request={{query}} />
          {canPay && (
            <SelectAllButton
              selection={selection}
              hasMore={lines.hasMore}
              loadAllItems={lines.loadAllItems}
            />
          )}
        </>
      }
      footer={
        canPay &&
        selection.selectableCount > 0 && (
          <PaymentBar
            selectedRows={selection.selectedItems.map(line => ({
              ...line,
              ids: [line.id],
            }))}
            onPaid={selection.clearSelection}
          />
        )
      }>
      <RecordList
        rows={{...lines, reload: reloadAll}}
        keyOf={line => line.id}
        header={
          <>
            {totals.data && (
              <HeroCard
                label={dotted(
                  t('payouts.totalDue'),
                  isHeadOffice && totals.data.partnerName,
                )}
                value={formatRupees(totals.data.due)}
                caption={t('payouts.totalPaid', {
                  amount: formatRupees(totals.data.paid),
                })}
              />
            )}
            {filters}
          </>
        }
        card={line => (
          <Panel>
            <Row gap="xs">
              {canPay && renderCheckbox(line)}
              <Column grow>
                <Summary
                  title={line.serial}
                  subtitle={dotted(formatContract(line), formatDate(line))}
                  trailing={
                    <>
                      <AppText bold>{formatRupees(line.amount)}</AppText>
                      <PayoutBadge payout={line} />
                    </>
                  }
                />
              </Column>
            </Row>
            {line.paidOn ? (
              <AppText size="sm">{formatPayment(translator, line)}</AppText>
            ) : null}
          </Panel>
        )}
        columns={compact<TableColumn<PayoutLine>>([
          canPay && {title: '', cell: renderCheckbox, flex: 0.4},
          {title: t('common.date'), cell: formatDate},
          {
            title: t('common.serial'),
            cell: line => line.serial,
            bold: true,
            flex: 1.2,
          },
          {title: t('payouts.contract'), cell: formatContract, flex: 2},
          {
            title: t('common.status'),
            cell: line => <PayoutBadge payout={line} />,
          },
          status !== 'due' && {
            title: t('payouts.payment'),
            cell: line => formatPayment(translator, line),
            flex: 2,
          },
          {
            title: t('common.amount'),
            cell: line => formatRupees(line.amount),
            align: 'right',
            bold: true,
          },
        ])}
        filtered={[params.from, params.to, params.branchId].some(Boolean)}
        empty={{
          icon: 'wallet-outline',
          title: t(
            status === 'due' ? 'payouts.nothingDue' : 'payouts.noPayouts',
          ),
          hint: t('payouts.noPayoutsHint'),
        }}
      />
    </Screen>
  );
}
