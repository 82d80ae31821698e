import {AppError} from '../../errors/AppError';
import {MAX_SPECS, SpecName} from '../catalog';
import * as v from 'valibot';
import {
  IMPORT_COLUMN_LABELS,
  IMPORT_COLUMNS,
  REASON_COLUMN_TITLE,
  type ImportColumn,
  type ImportColumnName,
} from './importColumns';
import type {ImportKind} from './imports.terms';
import {collapseWhitespace, getCellText, type SheetRow} from './sheet';

/** A row that could be the header. */
export interface HeaderMatch {
  rowNumber: number;
  titles: string[];
  /** Each recognised column, with the index of every title that matches it. */
  columns: {name: ImportColumnName; indexes: number[]}[];
  missingColumns: ImportColumnName[];
}

export interface ImportHeader {
  rowNumber: number;
  titles: string[];
  columnIndexes: Partial<Record<ImportColumnName, number>>;
  specIndexes: number[];
  ignoredIndexes: number[];
}

const TITLE_HINTS =
  /\b(in\s+)?(rs|inr|rupees)\b|\b(optional|required|dd\W?m{2,3}\W?y{2,4})\b/g;

// "Sr. No." numbers the rows of an Indian sheet; it is neither a serial nor a spec.
const ROW_COUNTER_TITLE = /^((s|sr|sl)?no|sr|)$/;

function normalizeTitle(title: string): string {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/_/g, ' ')
    .replace(TITLE_HINTS, '')
    .replace(/[^a-z\d\u00c0-\u1fff]/g, '')
    .replace(/number|num$/, 'no');
}

export function isReasonTitle(title: string): boolean {
  return Object.values(REASON_COLUMN_TITLE).includes(title);
}

function findIndexes(
  titles: string[],
  isMatch: (title: string, index: number) => boolean | undefined,
): number[] {
  return titles.flatMap((title, index) => (isMatch(title, index) ? index : []));
}

function findColumnIndexes(
  {name, aliases, weakAliases}: ImportColumn,
  normalizedTitles: string[],
): number[] {
  const names = [name, ...Object.values(IMPORT_COLUMN_LABELS[name])].map(
    normalizeTitle,
  );
  const indexes = findIndexes(
    normalizedTitles,
    title => names.includes(title) || aliases?.test(title),
  );
  return indexes.length > 0
    ? indexes
    : findIndexes(normalizedTitles, title => weakAliases?.test(title));
}

function matchHeader(
  kind: ImportKind,
  {rowNumber, cells}: SheetRow,
): HeaderMatch {
  const titles = cells.map(cell =>
    collapseWhitespace(getCellText(cell)).normalize('NFC'),
  );
  const normalizedTitles = titles.map(normalizeTitle);
  const match: HeaderMatch = {
    rowNumber,
    titles,
    columns: [],
    missingColumns: [],
  };
  for (const column of IMPORT_COLUMNS[kind]) {
    const indexes = findColumnIndexes(column, normalizedTitles);
    if (indexes.length > 0) {
      match.columns.push({name: column.name, indexes});
    } else if (!column.optional) {
      match.missingColumns.push(column.name);
    }
  }
  return match;
}

/** Sorts the better match first. */
export function compareHeaderMatches(
  left: HeaderMatch,
  right: HeaderMatch,
): number {
  return left.missingColumns.length - right.missingColumns.length;
}

/** The first of `rows` that has the most required columns; undefined if no title is recognised. */
export function findHeader(
  kind: ImportKind,
  rows: SheetRow[],
): HeaderMatch | undefined {
  return rows
    .map(row => matchHeader(kind, row))
    .filter(match => match.columns.length > 0)
    .sort(compareHeaderMatches)[0];
}

function assertSingleColumn(
  {rowNumber, titles}: HeaderMatch,
  indexes: number[],
): void {
  if (indexes.length > 1) {
    const [other, column] = indexes.map(index => titles[index]);
    throw new AppError('import_duplicate_column', {
      row: rowNumber,
      column,
      other,
    });
  }
}

function assertValidSpecTitles(
  match: HeaderMatch,
  specIndexes: number[],
): void {
  const {rowNumber: row, titles} = match;
  if (specIndexes.length > MAX_SPECS) {
    throw new AppError('import_too_many_specs', {row, limit: MAX_SPECS});
  }
  for (const index of specIndexes) {
    const column = titles[index] ?? '';
    if (!v.safeParse(SpecName, column).success) {
      throw new AppError('import_invalid_title', {
        row,
        column: column.slice(0, 40),
      });
    }
    assertSingleColumn(
      match,
      findIndexes(
        titles,
        title => title.toLowerCase() === column.toLowerCase(),
      ),
    );
  }
}

/** Assigns each title its role. Throws if a required column is missing or any column is repeated. */
export function resolveHeader(
  kind: ImportKind,
  match: HeaderMatch,
): ImportHeader {
  const {rowNumber, titles, columns, missingColumns} = match;
  if (missingColumns.length > 0) {
    throw new AppError('import_missing_column', {
      row: rowNumber,
      column: missingColumns.join(', '),
    });
  }
  columns.forEach(({indexes}) => assertSingleColumn(match, indexes));

  const knownIndexes = columns.flatMap(({indexes}) => indexes);
  const otherIndexes = findIndexes(
    titles,
    (title, index) => !knownIndexes.includes(index) && !isReasonTitle(title),
  );
  const specIndexes = otherIndexes.filter(
    index =>
      kind === 'models' &&
      !ROW_COUNTER_TITLE.test(normalizeTitle(titles[index] ?? '')),
  );
  assertValidSpecTitles(match, specIndexes);
  return {
    rowNumber,
    titles,
    columnIndexes: Object.fromEntries(
      columns.map(({name, indexes}) => [name, indexes[0]]),
    ),
    specIndexes,
    ignoredIndexes: otherIndexes.filter(index => !specIndexes.includes(index)),
  };
}
