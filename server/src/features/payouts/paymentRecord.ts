import {
  fieldError,
  type BankPayment,
  type Day,
  type Instant,
} from '@pumpsetu/domain';
import type {Context} from '../../http/context';

interface PaymentRecord {
  reference: string;
  paidOn: Day;
  paidAt: Instant;
  paidBy: string;
}

/** What is stored of a bank transfer that head office has made. */
export function paymentRecord(
  {user, now, today}: Context,
  {reference, paidOn}: BankPayment,
): PaymentRecord {
  if (paidOn && paidOn > today) {
    throw fieldError('paidOn', 'date_in_future');
  }
  return {reference, paidOn: paidOn ?? today, paidAt: now, paidBy: user.id};
}
