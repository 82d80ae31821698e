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

/** The stored columns of a bank transfer. `paidOn` defaults to `today` and must not be later. */
export function buildPaymentRecord(
  {user, now, today}: Context,
  {reference, paidOn}: BankPayment,
): PaymentRecord {
  if (paidOn && paidOn > today) {
    throw fieldError('paidOn', 'date_in_future');
  }
  return {reference, paidOn: paidOn ?? today, paidAt: now, paidBy: user.id};
}
