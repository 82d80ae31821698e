import {fieldError} from '../errors/AppError';
import type {Day} from '../values/dates';

/** Throws `date_in_future` on `fieldName` if `day` is after `today`. */
export function assertNotFuture(fieldName: string, day: Day, today: Day): void {
  if (day > today) {
    throw fieldError(fieldName, 'date_in_future');
  }
}
