import {sumRupees, type Rupees} from '../../values/money';
import type {Payout} from './payouts.contract';

/** The net amount of `lines` per `partnerId`; offsetting lines are negative. */
export function sumPayoutsByPartner(
  lines: readonly Pick<Payout, 'partnerId' | 'amount'>[],
): Map<string, Rupees> {
  const nets = new Map<string, Rupees>();
  for (const {partnerId, amount} of lines) {
    nets.set(partnerId, sumRupees([nets.get(partnerId) ?? 0, amount]));
  }
  return nets;
}
