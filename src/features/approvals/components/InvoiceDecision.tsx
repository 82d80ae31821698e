import {formatRupees, type Invoice} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {invoicesApi} from '../../../services/api/endpoints/invoices.api';
import {askFirst, DecisionBar, showToast} from '../../../shared';
import {InvoiceDetails} from '../../invoices';

interface InvoiceDecisionProps {
  invoice: Invoice;
  onDecided(): void;
}

export function InvoiceDecision({
  invoice,
  onDecided,
}: InvoiceDecisionProps): ReactElement {
  const {t} = useWording();
  const {id, revision, complaintNumber} = invoice;

  async function approveInvoice(remark: string): Promise<void> {
    const isConfirmed = await askFirst({
      icon: 'receipt-outline',
      tone: 'green',
      title: t('approvals.invoiceTitle', {total: formatRupees(invoice.total)}),
      message: t('approvals.invoiceMessage', {number: complaintNumber}),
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
    <>
      <InvoiceDetails invoice={invoice} />
      <DecisionBar onApprove={approveInvoice} onReject={rejectInvoice} />
    </>
  );
}
