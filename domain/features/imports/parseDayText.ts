import {dayInIndia, isDay, type Day} from '../../values/dates';
import {toLatinDigits} from '../../values/typed';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const MAX_DATE_LENGTH = 60;
const FIRST_YEAR_OF_1900S = 70;

const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/;
const TIME_SUFFIX = /(t|,?\s+)\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?$/;

// Caches `isDay`, which costs as much as the rest of a row. A file repeats few dates.
const validDays = new Set<Day>();

/** Splits a date into its three parts, without any weekday or time. */
function splitDate(text: string): string[] {
  if (text.length > MAX_DATE_LENGTH) {
    return [];
  }
  const parts = toLatinDigits(text)
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./-]+/);
  return parts.length === 3 ? parts : [];
}

function parseMonth(text: string): number {
  return /^[a-z]{3}/.test(text)
    ? MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1
    : Number(text);
}

function buildDay(year: string, month: string, dayOfMonth: string): Day | null {
  const century = Number(year) < FIRST_YEAR_OF_1900S ? '20' : '19';
  const day = [
    year.length === 2 ? century + year : year,
    String(parseMonth(month)).padStart(2, '0'),
    dayOfMonth.padStart(2, '0'),
  ].join('-');
  if (!validDays.has(day) && !isDay(day)) {
    return null;
  }
  validDays.add(day);
  return day;
}

/** Parses a date, day first unless it starts with a 4-digit year or a month name; null if invalid. */
export function parseDayText(text: string): Day | null {
  if (ZONED_TIMESTAMP.test(text)) {
    return isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))
      ? dayInIndia(text)
      : null;
  }
  const [first = '', second = '', third = ''] = splitDate(text);
  if (/^\d{4}$/.test(first)) {
    return buildDay(first, second, third);
  }
  return /^[a-z]/.test(first)
    ? buildDay(third, first, second)
    : buildDay(third, second, first);
}

/** True for a date such as 04/23/2026, which is valid only with the month first. */
export function isMonthFirstDate(text: string): boolean {
  const [first = '', second = '', third = ''] = splitDate(text);
  return (
    Number(first) <= 12 &&
    Number(second) > 12 &&
    buildDay(third, first, second) !== null
  );
}
