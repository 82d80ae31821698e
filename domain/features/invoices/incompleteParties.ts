import type {Invoice} from './invoices.contract';

/** True if the invoice bills head office, but `buyer` has no GSTIN or no address. */
export function lacksCompanyDetails({
  payer,
  buyer,
}: Pick<Invoice, 'payer' | 'buyer'>): boolean {
  return payer === 'ho' && (!buyer.gstin || !buyer.address);
}

/** True for a tax invoice whose `seller` has no address. */
export function lacksStationAddress({
  seller,
}: Pick<Invoice, 'seller'>): boolean {
  return Boolean(seller.gstin) && !seller.address;
}
