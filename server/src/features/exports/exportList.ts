import {
  AppError,
  EXPORT_LABELS,
  formatCount,
  MAX_EXPORT_ROWS,
  type ExportLabel,
  type FileReply,
  type Language,
} from '@pumpsetu/domain';
import {sql, type Column, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {matchValues} from '../../db/queries';
import type {Context} from '../../http/context';
import type {ColumnType, SheetValue} from '../spreadsheets/sheetXml';
import {writeWorkbook} from '../spreadsheets/writeWorkbook';

const BATCH_SIZE = 1000;

export interface ExportColumn<Row> {
  title: ExportLabel;
  /** Defaults to `text`. */
  type?: ColumnType;
  getValue(row: Row, language: Language): SheetValue;
}

interface ListExport<Row> {
  /** Names the file and, translated, its sheet. */
  name: ExportLabel;
  columns: ExportColumn<Row>[];
  /** The primary key. No other column of `matches` may have its name. */
  key: Column;
  /** The list's filtered and ordered query, from which only `key` is read. */
  matches: SQLWrapper;
  /** Selects one batch of rows, in the order of `matches`. */
  selectRows(where: SQL): PromiseLike<Row[]>;
}

/** Reads the key of every matching row, in list order. Throws past `MAX_EXPORT_ROWS`. */
async function listKeys<Row>(
  db: Db,
  {key, matches}: ListExport<Row>,
): Promise<unknown[]> {
  const {rows} = await db.execute(sql`
    select ${sql.identifier(key.name)} as key
    from ${matches} as matches limit ${MAX_EXPORT_ROWS + 1}`);
  if (rows.length > MAX_EXPORT_ROWS) {
    throw new AppError('export_too_many_rows', {
      limit: formatCount(MAX_EXPORT_ROWS),
    });
  }
  return rows.map(row => row.key);
}

/** Reads by primary key, so each batch costs the same and concurrent inserts shift no row. */
async function* readRows<Row>(
  {key, selectRows}: ListExport<Row>,
  keys: unknown[],
): AsyncGenerator<Row> {
  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    yield* await selectRows(
      matchValues(key, keys.slice(start, start + BATCH_SIZE)),
    );
  }
}

let queueTail: Promise<unknown> = Promise.resolve();

/** Runs one `task` at a time per process, which bounds the memory of concurrent exports. */
function enqueueExport(task: () => Promise<FileReply>): Promise<FileReply> {
  const result = queueTail.then(task);
  // The tail holds neither the workbook nor the error, which the caller receives.
  queueTail = Promise.allSettled([result]).then(() => undefined);
  return result;
}

export async function exportList<Row>(
  {db, today, user: {language}}: Context,
  list: ListExport<Row>,
): Promise<FileReply> {
  const keys = await listKeys(db, list);
  return enqueueExport(() =>
    writeWorkbook<[Row]>(`${list.name}-${today}`, {
      name: EXPORT_LABELS[list.name][language],
      columns: list.columns.map(({title, type = 'text', getValue}) => ({
        title: EXPORT_LABELS[title][language],
        type,
        value: row => getValue(row, language),
      })),
      rows: readRows(list, keys),
    }),
  );
}
