import type {Day} from '../../values/dates';
import {coversDay, type CoverPeriod} from './cover';

interface CoveredPump {
  serial: string;
  warranty: CoverPeriod | null;
  amc: CoverPeriod | null;
}

export interface Cover {
  kind: 'warranty' | 'amc';
  period: CoverPeriod;
}

/** Returns the warranty if it covers `today`; otherwise the cover that ends last, if any. */
export function findMainCover(
  {warranty, amc}: CoveredPump,
  today: Day,
): Cover | null {
  if (!warranty) {
    return amc && {kind: 'amc', period: amc};
  }
  return amc && !coversDay(warranty, today) && amc.endDate > warranty.endDate
    ? {kind: 'amc', period: amc}
    : {kind: 'warranty', period: warranty};
}

/** Sorts a copy of `pumps`: those in `serialsInRepair`, then covered ones, then the rest. */
export function sortOwnPumps<Item extends CoveredPump>(
  pumps: Item[],
  serialsInRepair: string[],
  today: Day,
): Item[] {
  function getRank(pump: Item): number {
    if (serialsInRepair.includes(pump.serial)) {
      return 0;
    }
    const cover = findMainCover(pump, today);
    return cover && coversDay(cover.period, today) ? 1 : 2;
  }
  return [...pumps].sort((a, b) => getRank(a) - getRank(b));
}
