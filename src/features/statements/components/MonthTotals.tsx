import {can, formatRupees, type Statement} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {statementsApi} from '../../../services/api/endpoints/statements.api';
import {useProfile} from '../../../services/session';
import {Button, dotted, SummaryCard} from '../../../shared';
import {BankPaymentSheet} from '../../payouts';

interface MonthTotalsProps {
  statement: Statement;
}

/** One month's totals, with head office's payment button. */
export function MonthTotals({
  statement: {billed, paid, owed, unpaidIds, ssName},
}: MonthTotalsProps): ReactElement {
  const {t} = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canPay = can(useProfile().role, 'administer') && unpaidIds.length > 0;

  return (
    <>
      <SummaryCard
        title={
          owed > 0
            ? t('statements.dueForMonth', {amount: formatRupees(owed)})
            : t('payouts.status.paid')
        }
        subtitle={t('statements.billedAndPaid', {
          billed: formatRupees(billed),
          paid: formatRupees(paid),
        })}
        trailing={
          canPay && (
            <Button
              label={t('payouts.recordPayment')}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {isSheetOpen && (
        <BankPaymentSheet
          ids={unpaidIds}
          amount={owed}
          description={dotted(
            ssName,
            t('statements.invoiceCount', {count: unpaidIds.length}),
          )}
          onPay={body => statementsApi.pay({body})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
