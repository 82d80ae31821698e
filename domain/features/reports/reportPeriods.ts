import {fieldError} from '../../errors/AppError';
import {
  addDays,
  addMonths,
  daysOfMonth,
  toMonth,
  type Day,
} from '../../values/dates';
import {getFinancialYear} from '../invoices';

/** Includes both days. An omitted bound is open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

export const PERIOD_PRESETS = [
  'this_month',
  'last_month',
  'three_months',
  'twelve_months',
  'financial_year',
  'all_time',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getPastMonth(today: Day, monthsAgo: number): Required<DayRange> {
  return daysOfMonth(toMonth(addMonths(today, -monthsAgo)));
}

/** Presets of several months are whole calendar months that end with the current one. */
export function getPresetRange(preset: PeriodPreset, today: Day): DayRange {
  switch (preset) {
    case 'this_month':
      return {from: getPastMonth(today, 0).from, to: today};
    case 'last_month':
      return getPastMonth(today, 1);
    case 'three_months':
      return {from: getPastMonth(today, 2).from, to: today};
    case 'twelve_months':
      return {from: getPastMonth(today, 11).from, to: today};
    case 'financial_year':
      return {from: `${getFinancialYear(today)}-04-01`, to: today};
    case 'all_time':
      return {};
  }
}

export function assertRangeInOrder({from, to}: DayRange): void {
  if (from && to && to < from) {
    throw fieldError('to', 'period_ends_before_start');
  }
}

/** The days in both ranges. If there are none, `to` is before `from`. */
export function intersectRanges(first: DayRange, second: DayRange): DayRange {
  const starts = [first.from, second.from].filter(Boolean).sort();
  const ends = [first.to, second.to].filter(Boolean).sort();
  return {from: starts[starts.length - 1], to: ends[0]};
}

export const AGE_FIGURES = [
  'age0To2',
  'age3To7',
  'age8To30',
  'ageOver30',
] as const;
export type AgeFigure = (typeof AGE_FIGURES)[number];

/** The days on which the complaints of each age were raised. */
export function getAgeRanges(today: Day): Record<AgeFigure, DayRange> {
  return {
    age0To2: {from: addDays(today, -2), to: today},
    age3To7: {from: addDays(today, -7), to: addDays(today, -3)},
    age8To30: {from: addDays(today, -30), to: addDays(today, -8)},
    ageOver30: {to: addDays(today, -31)},
  };
}
