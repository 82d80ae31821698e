import {AppError} from '../../errors/AppError';
import {formatCount} from '../../values/money';
import {readNumber} from '../../values/typed';
import {convertDecimalCommas} from './decimalCommas';
import {isReasonTitle, type ImportHeader} from './findHeader';
import {IMPORT_COLUMNS, type ImportColumn} from './importColumns';
import {IMPORT_LIMITS, type ImportKind} from './imports.terms';
import {markDuplicates} from './markDuplicates';
import {isMonthFirstDate} from './parseDayText';
import {addRowError, parseRow, type ParsedRow} from './parseRow';
import {
  collapseWhitespace,
  getCellText,
  type RowError,
  type SheetRow,
} from './sheet';

export type {ParsedRow};

export interface ImportTable {
  kind: ImportKind;
  header: ImportHeader;
  /** The non-empty rows below the header. */
  rows: SheetRow[];
  /** Undefined for a workbook. */
  delimiter?: string;
}

const TOTAL_KEY = /^((grand|sub)[ -]?)?total:?$/i;
const TOTAL_LABEL = /^((grand|sub)[ -]?)?totals?($|[\s:])/i;

export function createRowLimitError(): AppError {
  return new AppError('import_too_many_rows', {
    limit: formatCount(IMPORT_LIMITS.rows),
  });
}

export function listColumnIndexes(
  {kind, header}: ImportTable,
  type: ImportColumn['type'],
): number[] {
  return IMPORT_COLUMNS[kind]
    .filter(column => column.type === type)
    .flatMap(column => header.columnIndexes[column.name] ?? []);
}

/** One month-first date means that 03/04/2026 in the same column would be misread. */
function assertDayFirstDates(
  {header, rows}: ImportTable,
  columnIndex: number,
): void {
  const cells = rows.map(row => row.cells[columnIndex]);
  const texts = new Set(cells.filter(cell => typeof cell === 'string'));
  const value = [...texts].find(isMonthFirstDate);
  if (value) {
    throw new AppError('import_month_first_dates', {
      row: rows[cells.indexOf(value)]?.rowNumber,
      column: header.titles[columnIndex],
      value,
    });
  }
}

/** A repeated header, a total, or a refused row that was cleared except for its reason. */
function isNonDataRow({titles}: ImportHeader, {cells}: SheetRow): boolean {
  const texts = cells.map(cell => collapseWhitespace(getCellText(cell)));
  const [label = '', ...amounts] = texts.filter(text => text !== '');
  return (
    titles.every((title, index) => title === texts[index]) ||
    (TOTAL_LABEL.test(label) &&
      amounts.every(text => readNumber(text) !== null)) ||
    texts.every(
      (text, index) => text === '' || isReasonTitle(titles[index] ?? ''),
    )
  );
}

/** Runs before any row is validated, so that an oversized file fails quickly. */
function assertRowLimit({header, rows}: ImportTable): void {
  if (rows.length <= IMPORT_LIMITS.rows) {
    return;
  }
  const dataRows = rows.filter(row => !isNonDataRow(header, row));
  if (dataRows.length > IMPORT_LIMITS.rows) {
    throw createRowLimitError();
  }
}

function getCustomerMobile({values}: ParsedRow): string | undefined {
  return values && 'role' in values && values.role === 'customer'
    ? values.mobile
    : undefined;
}

/** Converts a semicolon file's decimal commas in place, and returns the errors by row number. */
export function normalizeNumbers(table: ImportTable): Map<number, RowError> {
  const columnIndexes =
    table.delimiter === ';' ? listColumnIndexes(table, 'number') : [];
  const errors = columnIndexes.flatMap(index =>
    convertDecimalCommas(table.rows, index),
  );
  return new Map(errors.map(error => [error.rowNumber, error]));
}

/** Applies every rule that needs no database, and omits the rows that hold no record. */
export function parseTable(table: ImportTable): ParsedRow[] {
  const {kind, header} = table;
  assertRowLimit(table);
  listColumnIndexes(table, 'day').forEach(index =>
    assertDayFirstDates(table, index),
  );
  const numberErrors = normalizeNumbers(table);

  const rows: ParsedRow[] = [];
  for (const sheetRow of table.rows) {
    const row = parseRow(kind, header, sheetRow);
    const numberError = numberErrors.get(row.rowNumber);
    if (numberError) {
      addRowError(row, numberError);
    }
    const isIgnored = row.values
      ? TOTAL_KEY.test(row.key ?? '')
      : isNonDataRow(header, sheetRow);
    if (!isIgnored) {
      rows.push(row);
    }
  }
  if (rows.length === 0) {
    throw new AppError('import_no_rows');
  }

  const {[IMPORT_COLUMNS[kind][0].name]: keyIndex = 0, mobile: mobileIndex} =
    header.columnIndexes;
  markDuplicates(rows, keyIndex, row => row.key);
  if (mobileIndex !== undefined) {
    markDuplicates(rows, mobileIndex, getCustomerMobile);
  }
  return rows;
}
