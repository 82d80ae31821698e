import {
  describeProblem,
  IMPORT_LIMITS,
  type ImportError,
  type ImportHeader,
  type ImportResult,
  type ImportSample,
  type ImportValues,
  type Language,
  type ParsedRow,
  type RowError,
} from '@pumpsetu/domain';
import {getColumnLetters} from '../spreadsheets/sheetXml';
import {formatSample} from './formatSample';
import type {Importer} from './importers/importer';
import type {ParsedFile} from './parseImportFile';

interface PlannedRow extends ParsedRow {
  outcome: 'created' | 'updated' | 'unchanged' | 'refused';
}

const SAMPLES_PER_OUTCOME = 3;

function planRow(
  importer: Importer,
  header: ImportHeader,
  row: ParsedRow,
): PlannedRow {
  const {rowNumber, values, errors} = row;
  if (!values) {
    return {
      rowNumber,
      errors,
      outcome: errors.length > 0 ? 'refused' : 'unchanged',
    };
  }
  const outcome = importer.planRow(values);
  if (typeof outcome === 'string') {
    return {rowNumber, values, errors, outcome};
  }
  const {column, ...problem} = outcome;
  const error = {
    ...problem,
    rowNumber,
    columnIndex: header.columnIndexes[column] ?? 0,
    value: String(values[column as keyof ImportValues] ?? ''),
  };
  return {rowNumber, errors: [error], outcome: 'refused'};
}

/** Compares the file with the database, one batch at a time. Writes nothing. */
export async function* planBatches(
  importer: Importer,
  {header, batches}: ParsedFile,
): AsyncGenerator<PlannedRow[]> {
  for (const batch of batches) {
    const rows: ParsedRow[] = JSON.parse(batch);
    await importer.loadBatch(rows.flatMap(row => row.values ?? []));
    yield rows.map(row => planRow(importer, header, row));
  }
}

export function toImportError(
  {titles}: ImportHeader,
  error: RowError,
  language: Language,
): ImportError {
  const columnLetter = getColumnLetters(error.columnIndex);
  return {
    row: error.rowNumber,
    column: titles[error.columnIndex] || columnLetter,
    columnLetter,
    value: error.value,
    code: error.code,
    message: describeProblem(error, language),
  };
}

/** Plans every row, and returns the counts with the first errors and samples. */
export async function planImport(
  importer: Importer,
  file: ParsedFile,
  language: Language,
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  const counts = {created: 0, updated: 0, unchanged: 0, refused: 0};
  const errors: ImportError[] = [];
  const samples: ImportSample[] = [];
  let batchCount = 0;

  for await (const rows of planBatches(importer, file)) {
    for (const {outcome, ...row} of rows) {
      counts[outcome] += 1;
      for (const error of row.errors.slice(
        0,
        IMPORT_LIMITS.listedErrors - errors.length,
      )) {
        errors.push(toImportError(file.header, error, language));
      }
      const isChange = outcome === 'created' || outcome === 'updated';
      if (isChange && row.values && counts[outcome] <= SAMPLES_PER_OUTCOME) {
        samples.push({
          row: row.rowNumber,
          outcome,
          values: formatSample(file.header, row.values, language),
        });
      }
    }
    batchCount += 1;
    onProgress(batchCount / file.batches.length);
  }
  return {
    ...counts,
    refused: counts.refused || undefined,
    errors,
    samples,
    ...file.notes,
  };
}
