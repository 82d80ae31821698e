import type {Day} from '../../values/dates';

/** Returns the calendar year in which the financial year of `day` began (1 April). */
export function getFinancialYear(day: Day): number {
  const year = Number(day.slice(0, 4));
  return day.slice(5) < '04-01' ? year - 1 : year;
}

function padWithZeros(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Formats S001/26-27/00001. GST allows 16 characters, so station 1000 and above omit the S. */
export function formatInvoiceNumber(
  stationNumber: number,
  financialYear: number,
  sequence: number,
): string {
  const prefix = stationNumber < 1000 ? 'S' : '';
  const startYear = padWithZeros(financialYear % 100, 2);
  const endYear = padWithZeros((financialYear + 1) % 100, 2);
  return [
    `${prefix}${padWithZeros(stationNumber, 3)}`,
    `${startYear}-${endYear}`,
    padWithZeros(sequence, 5),
  ].join('/');
}
