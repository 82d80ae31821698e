import type {Day} from '../../values/dates';
import type {Scheme} from './schemes.contract';

export type SchemeStatus = 'upcoming' | 'running' | 'ended' | 'inactive';

/** `startDate` and `endDate` are both inclusive. */
export function getSchemeStatus(
  {
    active,
    startDate,
    endDate,
  }: Pick<Scheme, 'active' | 'startDate' | 'endDate'>,
  today: Day,
): SchemeStatus {
  if (!active) {
    return 'inactive';
  }
  if (today < startDate) {
    return 'upcoming';
  }
  return today <= endDate ? 'running' : 'ended';
}
