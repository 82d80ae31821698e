export const INVOICE_STATUSES = [
  'draft',
  'pending_ho',
  'approved',
  'rejected',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export interface InvoiceParty {
  name: string;
  address: string | null;
  gstin: string | null;
}
