import {
  BulkPayment,
  dayInIndia,
  formatRupees,
  type Rupees,
} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  DayField,
  Fact,
  FormSheet,
  Panel,
  showToast,
  TextField,
  useSchemaForm,
} from '../../../shared';

interface BankPaymentSheetProps {
  /** The payouts or invoices that the transfer pays. */
  ids: string[];
  amount: Rupees;
  description: string;
  onPay(body: BulkPayment): Promise<{total: Rupees}>;
  onClose(): void;
}

/** Records one bank transfer, with its date and reference. */
export function BankPaymentSheet({
  onPay,
  onClose,
  ...transfer
}: BankPaymentSheetProps): ReactElement {
  const {t} = useTranslator();
  // Captured on mount, so that a refetch cannot add lines to a transfer that was already made.
  const [{ids, amount, description}] = useState(transfer);
  const today = dayInIndia(new Date());
  const form = useSchemaForm(BulkPayment, {
    defaults: {ids, reference: '', paidOn: today},
    async onSubmit(body) {
      const {total} = await onPay(body);
      onClose();
      showToast(t('payouts.paymentRecorded', {amount: formatRupees(total)}));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('payouts.recordPayment')}
      submitLabel={t('payouts.confirmPayment')}
      onClose={onClose}>
      <Panel>
        <Fact strong label={description} value={formatRupees(amount)} />
      </Panel>
      <TextField
        form={form}
        name="reference"
        kind="code"
        label={t('payouts.reference')}
        hint={t('payouts.referenceHint')}
      />
      <DayField
        form={form}
        name="paidOn"
        label={t('payouts.paidOn')}
        max={today}
      />
      <AppText size="sm" soft>
        {t('payouts.irreversible')}
      </AppText>
    </FormSheet>
  );
}
