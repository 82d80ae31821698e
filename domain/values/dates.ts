import moment from 'moment';

/** A calendar day in India, as YYYY-MM-DD. Days compare as plain strings. */
export type Day = string;

/** A moment in time, as an ISO string in UTC. */
export type Instant = string;

const DAY_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;

// India keeps one offset all year, so no time zone database is needed.
export const INDIA_OFFSET_MS = 330 * 60_000;

export function dayInIndia(instant: Instant | Date): Day {
  return new Date(new Date(instant).getTime() + INDIA_OFFSET_MS)
    .toISOString()
    .slice(0, 10);
}

export function startOfDay(day: Day): Instant {
  return new Date(Date.parse(day) - INDIA_OFFSET_MS).toISOString();
}

export function isDay(text: string): boolean {
  return (
    /^(19|20)\d\d-/.test(text) && moment.utc(text, DAY_FORMAT, true).isValid()
  );
}

/** A day that the later month lacks becomes that month's last. */
export function addMonths(day: Day, months: number): Day {
  return moment
    .utc(day, DAY_FORMAT)
    .add(months, 'months')
    .toISOString()
    .slice(0, 10);
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The first and last day of a month, given as YYYY-MM. */
export function daysOfMonth(month: string): {from: Day; to: Day} {
  const from = `${month}-01`;
  return {from, to: addDays(addMonths(from, 1), -1)};
}

/** The month of `day`, as YYYY-MM. */
export function toMonth(day: Day): string {
  return day.slice(0, 7);
}

/** The last `count` months as YYYY-MM, starting with the month of `today`. */
export function listRecentMonths(today: Day, count: number): string[] {
  return Array.from({length: count}, (_, index) =>
    toMonth(addMonths(today, -index)),
  );
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
