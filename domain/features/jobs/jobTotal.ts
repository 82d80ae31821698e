import {multiplyRupees, sumRupees, type Rupees} from '../../values/money';
import type {Payer} from './jobs.terms';

interface PricedLine {
  qty: number;
  rate: Rupees;
  chargeable: boolean;
}

export function calculateLineAmount({
  qty,
  rate,
  chargeable,
}: PricedLine): Rupees {
  return chargeable ? multiplyRupees(rate, qty) : 0;
}

/** The chargeable lines and the labour, before tax. */
export function calculateJobTotal(
  lines: readonly PricedLine[],
  labour: Rupees,
): Rupees {
  return sumRupees([...lines.map(calculateLineAmount), labour]);
}

interface JobDefaults {
  chargeable: boolean;
  payer: Payer;
}

/** Under cover, parts start out free and head office pays for the rest. */
export function getJobDefaults(inWarranty: boolean): JobDefaults {
  return {chargeable: !inWarranty, payer: inWarranty ? 'ho' : 'customer'};
}
