import type {Rupees} from '../../values/money';
import {getJobDefaults} from '../jobs';
import type {Complaint} from './complaints.records';

export type CustomerCharge =
  | {kind: 'unknown'}
  | {kind: 'nothing'}
  /** `amount` is an upper bound, before tax. */
  | {kind: 'estimate'; amount: Rupees}
  /** `amount` is final and includes tax. */
  | {kind: 'invoice'; amount: Rupees};

/** Returns what the customer owes, from approved figures only. */
export function getCustomerCharge({
  inWarranty,
  jobCard,
  invoice,
}: Pick<Complaint, 'inWarranty' | 'jobCard' | 'invoice'>): CustomerCharge {
  if (jobCard?.status !== 'approved') {
    const {payer} = getJobDefaults(inWarranty);
    return {kind: payer === 'ho' ? 'nothing' : 'unknown'};
  }
  const isInvoiced = invoice?.status === 'approved';
  const amount = isInvoiced ? invoice.total : jobCard.total;
  if (jobCard.payer === 'ho' || amount === 0) {
    return {kind: 'nothing'};
  }
  return {kind: isInvoiced ? 'invoice' : 'estimate', amount};
}
