import {
  AppError,
  type ImportColumnName,
  type ImportKind,
  type ImportValues,
  type IssuedLogin,
  type Problem,
} from '@pumpsetu/domain';
import type {Column, SQL} from 'drizzle-orm';
import type {Db} from '../../../db/database';
import {matchValues} from '../../../db/queries';
import {models} from '../../catalog/catalog.tables';
import {splitIntoBatches} from '../batches';

export type RowOutcome =
  'created' | 'updated' | 'unchanged' | (Problem & {column: ImportColumnName});

/** Receives the count of rows that were just saved. */
export type ProgressListener = (rowCount: number) => void;

/** The database side of one import. It accumulates changes, and writes only in `saveChanges`. */
export interface Importer<Kind extends ImportKind = ImportKind> {
  /** Loads the stored records that a batch refers to. */
  loadBatch(rows: ImportValues<Kind>[]): Promise<void>;
  /** Compares one row of the loaded batch with its stored record. */
  planRow(row: ImportValues<Kind>): RowOutcome;
  saveChanges(onProgress: ProgressListener): Promise<IssuedLogin[] | void>;
}

export function matchDistinctValues(column: Column, values: string[]): SQL {
  return matchValues(column, [...new Set(values)]);
}

export async function findModelIds(
  db: Db,
  codes: string[],
): Promise<Map<string, string>> {
  const rows = await db
    .select({id: models.id, code: models.code})
    .from(models)
    .where(matchDistinctValues(models.code, codes));
  return new Map(rows.map(({code, id}) => [code, id]));
}

/** Throws if a guarded write skipped a record that changed after it was planned. */
export function assertRowCount(
  {rowCount}: {rowCount: number | null},
  expectedCount: number,
): void {
  if (rowCount !== expectedCount) {
    throw new AppError('import_conflict');
  }
}

export async function saveInBatches<Change>(
  changes: Change[],
  onProgress: ProgressListener,
  saveBatch: (batch: Change[]) => Promise<unknown>,
): Promise<void> {
  for (const batch of splitIntoBatches(changes)) {
    await saveBatch(batch);
    onProgress(batch.length);
  }
}
