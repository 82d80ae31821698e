import type {RateLevel} from './reports.contract';

const MIN_SOLD_COUNT = 10;
export const MIN_COMPLAINT_COUNT = 5;
const HIGH_RATE_FACTOR = 1.5;
const MIN_Z_SCORE = 3;

export interface ComplaintSample {
  complaintCount: number;
  soldCount: number;
}

/** The largest z-score that chance alone is likely to produce among `groupCount` groups. */
function getZScoreThreshold(groupCount: number): number {
  return Math.max(MIN_Z_SCORE, Math.sqrt(2 * Math.log(groupCount)));
}

/** The square root of a Poisson count has a standard deviation of about 0.5. */
function getZScore(count: number, expectedCount: number): number {
  return (Math.sqrt(count) - Math.sqrt(expectedCount)) / 0.5;
}

/** A rate is `high` if it is well above the rate of `overall`, by more than chance explains. */
export function getRateLevel(
  {complaintCount, soldCount}: ComplaintSample,
  overall: ComplaintSample,
): RateLevel {
  if (soldCount < MIN_SOLD_COUNT) {
    return 'small_sample';
  }
  const sameSizeGroupCount = overall.soldCount / soldCount;
  const expectedCount = overall.complaintCount / sameSizeGroupCount;
  const isHigh =
    complaintCount >= MIN_COMPLAINT_COUNT &&
    complaintCount >= HIGH_RATE_FACTOR * expectedCount &&
    getZScore(complaintCount, expectedCount) >
      getZScoreThreshold(sameSizeGroupCount);
  return isHigh ? 'high' : 'normal';
}
