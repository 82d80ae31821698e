import * as v from 'valibot';
import type {Problem} from '../../errors/AppError';
import {CODED_MESSAGES, unpackProblem} from '../../input/problems';
import type {ImportHeader} from './findHeader';
import {IMPORT_COLUMNS, type ImportColumnName} from './importColumns';
import type {ImportKind} from './imports.terms';
import {IMPORT_ROW_SCHEMAS, type ImportValues} from './rowSchemas';
import {getCellText, type Cell, type RowError, type SheetRow} from './sheet';

export interface ParsedRow<Kind extends ImportKind = ImportKind> {
  rowNumber: number;
  /** The key column's value, if that cell is valid. */
  key?: string;
  /** Undefined if the row has errors, or repeats an earlier row exactly. */
  values?: ImportValues<Kind>;
  errors: RowError[];
}

const MAX_VALUE_LENGTH = 60;

function toSchemaInput(
  {columnIndexes, specIndexes, titles}: ImportHeader,
  cells: Cell[],
): Record<string, unknown> {
  const input: Record<string, unknown> = {};
  for (const [name, index] of Object.entries(columnIndexes)) {
    input[name] = cells[index] ?? '';
  }
  input.specs = Object.fromEntries(
    specIndexes.map(index => [titles[index], cells[index] ?? '']),
  );
  return input;
}

function getIssueColumnIndex(
  {columnIndexes, titles}: ImportHeader,
  {path}: v.BaseIssue<unknown>,
): number {
  const [name, specTitle] = (path ?? []).map(({key}) => key);
  return (
    columnIndexes[name as ImportColumnName] ??
    titles.indexOf(specTitle as string)
  );
}

export function parseRow(
  kind: ImportKind,
  header: ImportHeader,
  {rowNumber, cells}: SheetRow,
): ParsedRow {
  const createError = (columnIndex: number, problem: Problem): RowError => ({
    rowNumber,
    columnIndex,
    value: getCellText(cells[columnIndex]).slice(0, MAX_VALUE_LENGTH),
    ...problem,
  });
  const result = v.safeParse(
    IMPORT_ROW_SCHEMAS[kind],
    toSchemaInput(header, cells),
    CODED_MESSAGES,
  );
  const errors = (result.issues ?? []).map(issue =>
    createError(
      getIssueColumnIndex(header, issue),
      unpackProblem(issue.message),
    ),
  );
  // An unquoted "1,500" shifts the cells that follow it past the last title.
  if (cells.length > header.titles.length) {
    errors.push(createError(cells.length - 1, {code: 'import_extra_cell'}));
  }

  const keyName = IMPORT_COLUMNS[kind][0].name;
  const hasValidKey = errors.every(
    error => error.columnIndex !== header.columnIndexes[keyName],
  );
  return {
    rowNumber,
    key: hasValidKey
      ? (result.output as Record<string, string>)[keyName]
      : undefined,
    values: result.success && errors.length === 0 ? result.output : undefined,
    errors,
  };
}

export function addRowError(
  row: ParsedRow,
  error: Omit<RowError, 'rowNumber'>,
): void {
  row.errors.push({...error, rowNumber: row.rowNumber});
  row.values = undefined;
}
