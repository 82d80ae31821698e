import {
  formatRupees,
  lacksCompanyDetails,
  lacksStationAddress,
  type Invoice,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {invoicesApi} from '../../../services/api/endpoints/invoices.api';
import {
  askFirst,
  Callout,
  DecisionBar,
  ReviewPane,
  showToast,
  useRouter,
} from '../../../shared';
import {InvoiceDetails} from '../../invoices';
import type {DecisionProps} from '../approvals.types';

interface InvoiceDecisionProps extends DecisionProps {
  invoice: Invoice;
}

export function InvoiceDecision({
  invoice,
  header,
  onDecided,
}: InvoiceDecisionProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const {id, revision, complaintNumber} = invoice;
  const isIncomplete = lacksCompanyDetails(invoice);

  async function approveInvoice(remark: string): Promise<void> {
    const isConfirmed = await askFirst({
      icon: 'receipt-outline',
      tone: isIncomplete ? 'amber' : 'green',
      title: t('approvals.invoiceTitle', {total: formatRupees(invoice.total)}),
      message: t(
        isIncomplete
          ? 'approvals.incompleteInvoiceMessage'
          : 'approvals.invoiceMessage',
        {number: complaintNumber},
      ),
      yes: t('common.approve'),
    });
    if (isConfirmed) {
      const {number} = await invoicesApi.approve({
        params: {id},
        body: {revision, remark},
      });
      showToast(
        t('approvals.invoiceApproved', {number: number ?? complaintNumber}),
      );
      onDecided();
    }
  }

  async function rejectInvoice(remark: string): Promise<void> {
    await invoicesApi.reject({params: {id}, body: {revision, remark}});
    showToast(t('approvals.invoiceRejected', {number: complaintNumber}));
    onDecided();
  }

  return (
    <ReviewPane
      footer={
        <DecisionBar onApprove={approveInvoice} onReject={rejectInvoice} />
      }>
      {header}
      {isIncomplete && (
        <Callout
          tone="amber"
          icon="alert-circle-outline"
          message={t('approvals.incompleteInvoice')}
          action={{
            label: t('nav.Settings'),
            onPress: () => router.openScreen('Settings'),
          }}
        />
      )}
      {lacksStationAddress(invoice) && (
        <Callout
          tone="amber"
          icon="alert-circle-outline"
          message={t('approvals.missingStationAddress')}
          action={{
            label: t('users.edit'),
            onPress: () => router.openScreen('UserForm', {id: invoice.ssId}),
          }}
        />
      )}
      <InvoiceDetails invoice={invoice} />
    </ReviewPane>
  );
}
