import {dayInIndia, daysBetween} from '../../values/dates';
import type {Rupees} from '../../values/money';
import type {FlagReason} from '../flags';
import type {JobLine} from '../jobs';
import type {ComplaintReview, EarlierRepair} from './approvals.contract';

export const REPEAT_REPAIR_DAYS = 90;

export type EstimateWarning =
  | {kind: 'repeat_repair'; repair: EarlierRepair; repeatedParts: string[]}
  | {kind: 'above_list_price'; part: string; rate: Rupees; listPrice: Rupees}
  | {kind: 'incompatible_part'; part: string}
  | {kind: 'flag'; reason: FlagReason};

type ReviewFacts = Pick<
  ComplaintReview,
  'raisedAt' | 'earlierRepairs' | 'incompatiblePartIds' | 'flagReasons'
>;

export function listEstimateWarnings(
  review: ReviewFacts,
  lines: readonly JobLine[],
): EstimateWarning[] {
  const warnings: EstimateWarning[] = [];
  const raisedOn = dayInIndia(review.raisedAt);

  for (const repair of review.earlierRepairs) {
    const dayCount = daysBetween(dayInIndia(repair.closedAt), raisedOn);
    if (dayCount <= REPEAT_REPAIR_DAYS) {
      const earlierPartIds = repair.lines.map(line => line.partId);
      const repeatedParts = lines
        .filter(({partId}) => partId && earlierPartIds.includes(partId))
        .map(line => line.description);
      warnings.push({kind: 'repeat_repair', repair, repeatedParts});
    }
  }
  for (const {partId, description: part, rate, listPrice} of lines) {
    if (listPrice !== null && rate > listPrice) {
      warnings.push({kind: 'above_list_price', part, rate, listPrice});
    }
    if (partId && review.incompatiblePartIds.includes(partId)) {
      warnings.push({kind: 'incompatible_part', part});
    }
  }
  for (const reason of review.flagReasons) {
    warnings.push({kind: 'flag', reason});
  }
  return warnings;
}
