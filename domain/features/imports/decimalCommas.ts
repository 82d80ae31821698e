import {getCellText, type RowError, type SheetRow} from './sheet';

const DIGIT_SEQUENCE = /\d([\d.,]*\d)?/;
const DECIMAL_COMMA = /^(\d+|\d{1,3}(\.\d{2,3})*\.\d{3}),\d{1,2}$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}(\.\d{3})+$/;
const GROUPED_BY_ONE_COMMA = /^\d{1,3},\d{3}$/;

/**
 * Rewrites `7,5` as `7.5`, in place, in one number column of a semicolon file.
 * Returns an error for each `1.500` or `1,500` that the column leaves ambiguous.
 */
export function convertDecimalCommas(
  rows: SheetRow[],
  columnIndex: number,
): RowError[] {
  const getDigits = (row: SheetRow): string =>
    DIGIT_SEQUENCE.exec(getCellText(row.cells[columnIndex]))?.[0] ?? '';
  const hasDecimalCommas = rows.some(row => DECIMAL_COMMA.test(getDigits(row)));
  const ambiguousPattern = hasDecimalCommas
    ? GROUPED_BY_ONE_COMMA
    : GROUPED_BY_POINTS;

  const errors: RowError[] = [];
  for (const row of rows) {
    const digits = getDigits(row);
    if (ambiguousPattern.test(digits)) {
      errors.push({
        rowNumber: row.rowNumber,
        columnIndex,
        value: digits,
        code: 'import_ambiguous_number',
      });
    } else if (DECIMAL_COMMA.test(digits) || GROUPED_BY_POINTS.test(digits)) {
      row.cells[columnIndex] = getCellText(row.cells[columnIndex]).replace(
        digits,
        digits.replace(/\./g, '').replace(',', '.'),
      );
    }
  }
  return errors;
}
