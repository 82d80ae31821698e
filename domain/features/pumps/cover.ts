import {daysBetween, type Day} from '../../values/dates';

/** The days of a warranty or contract. Both ends count. */
export interface CoverPeriod {
  startDate: Day;
  endDate: Day;
}

export function coversDay(period: CoverPeriod, day: Day): boolean {
  return period.startDate <= day && day <= period.endDate;
}

/** Cover that has yet to start counts as active: it is paid for and not over. */
export function coverStatus(
  {endDate}: CoverPeriod,
  today: Day,
): 'active' | 'expired' {
  return today <= endDate ? 'active' : 'expired';
}

/** How much of the period is still to come, from 1 down to 0. Today counts. */
export function shareLeft(
  {startDate, endDate}: CoverPeriod,
  today: Day,
): number {
  const share =
    (daysBetween(today, endDate) + 1) / (daysBetween(startDate, endDate) + 1);
  return Math.min(1, Math.max(0, share));
}
