import {percentOf, sumRupees, type Rupees} from '../../values/money';
import {formatGstState} from './gstStates';
import type {Invoice} from './invoices.contract';

type GstRates = Pick<Invoice, 'cgstRate' | 'sgstRate' | 'igstRate'>;
type GstTerms = GstRates & Pick<Invoice, 'placeOfSupply'>;

export type InvoiceTotals = GstRates &
  Pick<
    Invoice,
    | 'estimateTotal'
    | 'discount'
    | 'amount'
    | 'cgst'
    | 'sgst'
    | 'igst'
    | 'tax'
    | 'total'
  >;

/** Which taxes apply. A payer without a GSTIN counts as being in the station's state. */
export function getGstTerms(
  rate: number,
  sellerGstin: string | null,
  buyerGstin: string | null,
): GstTerms {
  if (!sellerGstin) {
    return {cgstRate: 0, sgstRate: 0, igstRate: 0, placeOfSupply: null};
  }
  const state = (buyerGstin ?? sellerGstin).slice(0, 2);
  const placeOfSupply = formatGstState(state);
  return sellerGstin.startsWith(state)
    ? {cgstRate: rate / 2, sgstRate: rate / 2, igstRate: 0, placeOfSupply}
    : {cgstRate: 0, sgstRate: 0, igstRate: rate, placeOfSupply};
}

/** Calculates the discount, taxes and total for `amount`. Each tax is rounded separately. */
export function calculateInvoiceTotals(
  estimateTotal: Rupees,
  amount: Rupees,
  {cgstRate, sgstRate, igstRate}: GstRates,
): InvoiceTotals {
  const taxes = {
    cgst: percentOf(amount, cgstRate),
    sgst: percentOf(amount, sgstRate),
    igst: percentOf(amount, igstRate),
  };
  const tax = sumRupees(Object.values(taxes));
  return {
    estimateTotal,
    discount: sumRupees([estimateTotal, -amount]),
    amount,
    cgstRate,
    sgstRate,
    igstRate,
    ...taxes,
    tax,
    total: sumRupees([amount, tax]),
  };
}
