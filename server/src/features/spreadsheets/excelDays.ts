import {addDays, type Day} from '@pumpsetu/domain';

// Excel counts days from here; a fraction is the time of day.
const EPOCH = '1899-12-30';

export function toExcelDays(time: number): number {
  return (time - Date.parse(EPOCH)) / 86_400_000;
}

export function fromExcelDays(days: number): Day {
  return addDays(EPOCH, Math.floor(days));
}

export const LAST_EXCEL_DAY = toExcelDays(Date.parse('9999-12-31'));

/** A workbook from an old Mac counts from this day instead. */
export const MAC_EPOCH = toExcelDays(Date.parse('1904-01-01'));
