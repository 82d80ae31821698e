import type {PayoutLine} from '@pumpsetu/domain';
import type {Translator} from '../../i18n';
import {dotted} from '../../shared';

/** The date and reference of a bank transfer. Empty for an unpaid line. */
export function formatPayment(
  {t, dayText}: Translator,
  {paidOn, reference}: Pick<PayoutLine, 'paidOn' | 'reference'>,
): string {
  return dotted(
    paidOn && t('payouts.paidOnDay', {day: dayText(paidOn)}),
    reference,
  );
}
