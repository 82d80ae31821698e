import {field, formatRupees, type Invoice} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {invoicesApi} from '../../../services/api/endpoints/invoices.api';
import {
  askFirst,
  Button,
  FormSheet,
  Row,
  showToast,
  TextField,
  useAction,
  useSchemaForm,
} from '../../../shared';

const AmountForm = v.object({amount: field.rupees});

interface AmountSheetProps {
  invoice: Invoice;
  onClose(): void;
}

function AmountSheet({invoice, onClose}: AmountSheetProps): ReactElement {
  const {t} = useTranslator();
  const form = useSchemaForm(AmountForm, {
    defaults: {amount: invoice.amount},
    async onSubmit(body) {
      await invoicesApi.update({params: {id: invoice.id}, body});
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('invoices.changeAmount')}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        autoFocus
        submits
        form={form}
        name="amount"
        kind="rupees"
        label={t('invoices.amount')}
        hint={t('invoices.amountHint', {
          limit: formatRupees(invoice.estimateTotal),
        })}
      />
    </FormSheet>
  );
}

interface InvoiceActionsProps {
  invoice: Invoice;
}

/** The station's buttons for a draft or rejected invoice. */
export function InvoiceActions({invoice}: InvoiceActionsProps): ReactElement {
  const {t} = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const submission = useAction(async () => {
    const isConfirmed = await askFirst({
      icon: 'paper-plane-outline',
      tone: 'blue',
      title: t('invoices.submitTitle', {total: formatRupees(invoice.total)}),
      message: t('jobs.submitMessage'),
      yes: t('jobs.confirmSubmit'),
    });
    if (isConfirmed) {
      await invoicesApi.submit({params: {id: invoice.id}});
      showToast(t('invoices.submitted'));
    }
  });

  return (
    <Row gap="md">
      <Button
        grow
        kind="outline"
        label={t('invoices.changeAmount')}
        disabled={submission.busy}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        grow
        label={t('invoices.submit')}
        busy={submission.busy}
        onPress={submission.run}
      />
      {isSheetOpen && (
        <AmountSheet invoice={invoice} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}
