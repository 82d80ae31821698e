import {formatCount} from '../../values/money';

export interface PointsStanding {
  balance: number;
  /** Earned by records that head office has still to check. */
  flagged: number;
  /** Asked for in open redemption requests. */
  requested: number;
}

/** What open requests may add up to. */
export function clearedPoints({balance, flagged}: PointsStanding): number {
  return Math.max(0, balance - flagged);
}

/** What a new request may ask for. */
export function redeemablePoints(standing: PointsStanding): number {
  return Math.max(0, clearedPoints(standing) - standing.requested);
}

/** +10 or −10 */
export function formatPoints(points: number): string {
  return `${points > 0 ? '+' : ''}${formatCount(points)}`;
}
