export const INVOICE_STATUSES = [
  'draft',
  'pending_ho',
  'approved',
  'rejected',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export function canEditInvoice({status}: {status: InvoiceStatus}): boolean {
  return status === 'draft' || status === 'rejected';
}
