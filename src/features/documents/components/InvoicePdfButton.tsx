import type {InvoiceRow} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {documentsApi} from '../../../services/api/endpoints/documents.api';
import {DocumentButton} from './DocumentButton';

interface InvoicePdfButtonProps {
  invoice: InvoiceRow;
}

/** Renders nothing until `invoice` is approved. */
export function InvoicePdfButton({
  invoice: {id, status},
}: InvoicePdfButtonProps): ReactElement | null {
  const {t} = useTranslator();
  return status === 'approved' ? (
    <DocumentButton
      label={t('documents.invoice')}
      fetchDocument={() => documentsApi.getInvoice({params: {id}})}
    />
  ) : null;
}
