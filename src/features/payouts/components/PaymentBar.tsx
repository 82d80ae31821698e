import {
  formatCount,
  formatRupees,
  MAX_BULK_PAYMENT_IDS,
  sumRupees,
  type BulkPayment,
  type PaidPayouts,
  type PartnerDue,
} from '@pumpsetu/domain';
import {uniqBy} from 'lodash-es';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {payoutsApi} from '../../../services/api/endpoints/payouts.api';
import {
  AppText,
  Button,
  Column,
  dotted,
  FieldMessage,
  Row,
} from '../../../shared';
import {BankPaymentSheet} from './BankPaymentSheet';

interface PaymentBarProps {
  selectedRows: Pick<
    PartnerDue,
    'ids' | 'amount' | 'partnerId' | 'partnerName'
  >[];
  onPaid(): void;
}

/** The total of the selected payouts, and the button that marks them paid. */
export function PaymentBar({
  selectedRows,
  onPaid,
}: PaymentBarProps): ReactElement {
  const {t} = useTranslator();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const payoutIds = selectedRows.flatMap(row => row.ids);
  const amount = sumRupees(selectedRows.map(row => row.amount));
  const partners = uniqBy(selectedRows, row => row.partnerId);
  const payeeText =
    partners.length === 1
      ? partners[0]?.partnerName
      : t('payouts.partnerCount', {count: partners.length});
  const countText = t('payouts.payoutCount', {count: payoutIds.length});
  const isEmpty = payoutIds.length === 0;
  const exceedsLimit = payoutIds.length > MAX_BULK_PAYMENT_IDS;

  async function payPayouts(body: BulkPayment): Promise<PaidPayouts> {
    const result = await payoutsApi.pay({body});
    onPaid();
    return result;
  }

  return (
    <>
      {exceedsLimit && (
        <FieldMessage
          error={t('payouts.tooManySelected', {
            limit: formatCount(MAX_BULK_PAYMENT_IDS),
          })}
        />
      )}
      <Row wrap spread>
        <Column>
          <AppText size="lg" bold>
            {formatRupees(amount)}
          </AppText>
          <AppText size="sm" soft>
            {isEmpty ? t('payouts.noneSelected') : countText}
          </AppText>
        </Column>
        <Button
          label={t('payouts.markPaid')}
          disabled={isEmpty || exceedsLimit}
          onPress={() => setSheetOpen(true)}
        />
        {isSheetOpen && (
          <BankPaymentSheet
            ids={payoutIds}
            amount={amount}
            description={dotted(payeeText, countText)}
            onPay={payPayouts}
            onClose={() => setSheetOpen(false)}
          />
        )}
      </Row>
    </>
  );
}
