import type {RateLevel} from './reports.contract';

export const MIN_SOLD_COUNT = 10;
export const MIN_COMPLAINT_COUNT = 5;
const HIGH_RATE_FACTOR = 1.5;

// Three standard deviations, because thousands of groups are tested at once.
const Z_SCORE = 3;

export interface ComplaintSample {
  complaintCount: number;
  soldCount: number;
}

/** The square root of a Poisson `count` has a standard deviation of about 0.5. */
function getLowerConfidenceBound(count: number): number {
  return Math.max(0, Math.sqrt(count) - Z_SCORE / 2) ** 2;
}

/** A rate is `high` if its lower confidence bound exceeds `HIGH_RATE_FACTOR` times the rate of `overall`. */
export function getRateLevel(
  {complaintCount, soldCount}: ComplaintSample,
  overall: ComplaintSample,
): RateLevel {
  if (soldCount < MIN_SOLD_COUNT) {
    return 'small_sample';
  }
  const expectedCount =
    (soldCount * overall.complaintCount) / overall.soldCount;
  const isHigh =
    complaintCount >= MIN_COMPLAINT_COUNT &&
    getLowerConfidenceBound(complaintCount) > HIGH_RATE_FACTOR * expectedCount;
  return isHigh ? 'high' : 'normal';
}
