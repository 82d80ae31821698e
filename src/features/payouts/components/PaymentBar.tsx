import {
  formatRupees,
  sumRupees,
  type BulkPayment,
  type PaidPayouts,
  type Rupees,
} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {payoutsApi} from '../../../services/api/endpoints/payouts.api';
import {AppText, Button, Column, Row} from '../../../shared';
import {BankPaymentSheet} from './BankPaymentSheet';

interface PaymentBarProps {
  payoutIds: string[];
  amounts: Rupees[];
  onPaid(): void;
}

/** The total of the selected payouts, and the button that marks them paid. */
export function PaymentBar({
  payoutIds,
  amounts,
  onPaid,
}: PaymentBarProps): ReactElement {
  const {t} = useWording();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const amount = sumRupees(amounts);
  const description = t('payouts.payoutCount', {count: payoutIds.length});
  const isEmpty = payoutIds.length === 0;

  async function payPayouts(body: BulkPayment): Promise<PaidPayouts> {
    const result = await payoutsApi.pay({body});
    onPaid();
    return result;
  }

  return (
    <Row wrap spread>
      <Column>
        <AppText size="lg" bold>
          {formatRupees(amount)}
        </AppText>
        <AppText size="sm" soft>
          {isEmpty ? t('payouts.noneSelected') : description}
        </AppText>
      </Column>
      <Button
        label={t('payouts.markPaid')}
        disabled={isEmpty}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <BankPaymentSheet
          ids={payoutIds}
          amount={amount}
          description={description}
          onPay={payPayouts}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Row>
  );
}
