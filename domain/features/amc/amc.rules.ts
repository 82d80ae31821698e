import {addDays, addMonths, type Day, type Instant} from '../../values/dates';
import {percentOf, type Rupees} from '../../values/money';
import {coverStatus, type CoverPeriod} from '../pumps';
import type {AmcStatus} from './amc.terms';
import type {AmcPlan} from './amcPlans.contract';

export function amcEndDate(
  startDate: Day,
  {months}: Pick<AmcPlan, 'months'>,
): Day {
  return addMonths(startDate, months);
}

export function amcPayout({
  price,
  payoutPct,
}: Pick<AmcPlan, 'price' | 'payoutPct'>): Rupees {
  return percentOf(price, payoutPct);
}

/** The day after a warranty that has not ended; null when there is none to extend. */
export function extendedWarrantyStart(
  warrantyEnd: Day | undefined,
  today: Day,
): Day | null {
  return warrantyEnd && warrantyEnd >= today ? addDays(warrantyEnd, 1) : null;
}

export function amcContractStatus(
  contract: CoverPeriod & {cancelledAt: Instant | null},
  today: Day,
): AmcStatus {
  return contract.cancelledAt ? 'cancelled' : coverStatus(contract, today);
}
