import {
  AppError,
  describeProblem,
  type ImportKind,
  type ImportOptions,
  type ImportProgress,
  type ImportResult,
  type Language,
} from '@pumpsetu/domain';
import {sql, type SQL} from 'drizzle-orm';
import type {Database, Db} from '../../db/database';
import type {Context} from '../../http/context';
import type {Upload} from '../../http/files';
import {runInWorker} from '../../workers/runInWorker';
import {recordChange} from '../audit/recordChange';
import {catalogState} from '../catalog/catalog.tables';
import {createImporter} from './importers/createImporter';
import {buildPasswordsWorkbook} from './importWorkbooks';
import type {ParsedFile} from './parseImportFile';
import {planImport} from './planImport';
import {runImportTransaction} from './runImportTransaction';

interface ImportRequest extends ImportOptions {
  kind: ImportKind;
  file: Upload;
  /** May throw, which rolls the import back. */
  onProgress(progress: ImportProgress): void;
}

const MAX_FILE_NAME_LENGTH = 120;
const MIN_ROWS_TO_ANALYZE = 1000;

const IMPORTED_TABLES: Record<ImportKind, SQL> = {
  models: sql`models`,
  parts: sql`parts, part_fits`,
  serials: sql`serials, pump_events`,
  users: sql`users`,
};

/** Serializes imports of one kind. Catalog imports also exclude catalog edits, which lock `catalog_state`. */
async function lockImports(db: Db, kind: ImportKind): Promise<void> {
  if (kind === 'models' || kind === 'parts') {
    await db.select().from(catalogState).for('update');
  } else {
    await db.execute(
      sql`select pg_advisory_xact_lock(hashtext(${`pumpsetu.import.${kind}`}))`,
    );
  }
}

/** Plans an import, and saves it unless `dryRun` is set. `context.db` must be a transaction. */
async function executeImport(
  context: Context,
  request: ImportRequest,
  parsedFile: ParsedFile,
): Promise<ImportResult> {
  const {db, user} = context;
  const {kind, file, dryRun, skipInvalid, onProgress} = request;
  if (!dryRun) {
    await lockImports(db, kind);
  }

  const importer = createImporter(context, kind);
  const plan = await planImport(importer, parsedFile, user.language, fraction =>
    onProgress({stage: 'checking', fraction}),
  );
  if (dryRun) {
    return plan;
  }

  const result = {...plan, samples: undefined};
  const {created, updated, unchanged, refused} = result;
  if (refused && !skipInvalid) {
    throw new AppError('import_refused', result);
  }
  if (created + updated === 0) {
    return result;
  }

  let savedCount = 0;
  const passwords = await importer.saveChanges(rowCount => {
    savedCount += rowCount;
    onProgress({stage: 'saving', fraction: savedCount / (created + updated)});
  });
  if (created + updated >= MIN_ROWS_TO_ANALYZE) {
    // Until autovacuum runs, every connection would keep the plans made for the smaller table.
    await db.execute(sql`analyze (skip_locked) ${IMPORTED_TABLES[kind]}`);
  }
  await recordChange(context, {
    subject: 'import',
    label: file.name.replace(/\p{Cc}/gu, '').slice(0, MAX_FILE_NAME_LENGTH),
    after: {kind, created, updated, unchanged, refused},
  });
  return passwords && passwords.length > 0
    ? {
        ...result,
        passwords,
        passwordsWorkbook: await buildPasswordsWorkbook(
          passwords,
          user.language,
        ),
      }
    : result;
}

async function runImport(
  database: Database,
  context: Context,
  request: ImportRequest,
): Promise<ImportResult> {
  const {kind, file, onProgress} = request;
  onProgress({stage: 'reading', fraction: 0});
  const parsedFile = await runInWorker('parseImportFile', {
    kind,
    bytes: file.bytes,
  });
  const attemptImport = (): Promise<ImportResult> =>
    runImportTransaction(database, context, transactionContext =>
      executeImport(transactionContext, request, parsedFile),
    );
  return attemptImport().catch((error: unknown) => {
    // A record changed between planning and saving, so the retry plans again.
    if (error instanceof AppError && error.code === 'import_conflict') {
      return attemptImport();
    }
    throw error;
  });
}

/** Gives a file-level error the same `details` as an import that has refused rows. */
function addResultDetails(error: AppError, language: Language): AppError {
  const {code, details = {}} = error;
  const {row = null, column = null} = details;
  return new AppError(code, {
    created: 0,
    updated: 0,
    unchanged: 0,
    errors: [{row, column, code, message: describeProblem(error, language)}],
    ...details,
  });
}

export function importFile(
  database: Database,
  context: Context,
  request: ImportRequest,
): Promise<ImportResult> {
  return runImport(database, context, request).catch((error: unknown) => {
    throw error instanceof AppError
      ? addResultDetails(error, context.user.language)
      : error;
  });
}
