import {
  IMPORT_COLUMN_LABELS,
  IMPORT_COLUMNS,
  type FileReply,
  type ImportHeader,
  type ImportKind,
  type ImportResult,
  type IssuedLogin,
  type Language,
  type ParsedRow,
  type Translated,
} from '@pumpsetu/domain';
import type {Database} from '../../db/database';
import type {Context} from '../../http/context';
import {runInWorker} from '../../workers/runInWorker';
import {writeWorkbook, XLSX_TYPE} from '../spreadsheets/writeWorkbook';
import {createImporter} from './importers/createImporter';
import type {RowReason} from './packRefusedRows';
import {planBatches, toImportError} from './planImport';
import type {ImportFile} from './readImportTable';
import {runImportTransaction} from './runImportTransaction';

const LOGIN_COLUMNS: [keyof IssuedLogin, Translated][] = [
  ['name', IMPORT_COLUMN_LABELS.name],
  ['mobile', IMPORT_COLUMN_LABELS.mobile],
  ['loginId', IMPORT_COLUMN_LABELS.login_id],
  ['password', {en: 'Password', hi: 'पासवर्ड', gu: 'પાસવર્ડ'}],
];

/** Has no sample row, which could be imported by mistake. Its text columns retain leading zeros. */
export function buildTemplate(
  kind: ImportKind,
  language: Language,
): Promise<FileReply> {
  return writeWorkbook(`${kind}-template`, {
    name: kind,
    columns: IMPORT_COLUMNS[kind].map(({name, type}) => ({
      title: IMPORT_COLUMN_LABELS[name][language],
      type: type ?? 'text',
      value: () => null,
    })),
    rows: [],
  });
}

export async function buildPasswordsWorkbook(
  logins: IssuedLogin[],
  language: Language,
): Promise<ImportResult['passwordsWorkbook']> {
  const {name, type, bytes} = await writeWorkbook('new-logins', {
    name: 'users',
    columns: LOGIN_COLUMNS.map(([property, title]) => ({
      title: title[language],
      type: 'text' as const,
      value: (login: IssuedLogin) => login[property],
    })),
    rows: logins,
  });
  return {name, type, base64: Buffer.from(bytes).toString('base64')};
}

function toRowReason(
  header: ImportHeader,
  {rowNumber, errors}: ParsedRow,
  language: Language,
): RowReason {
  const sentences = errors
    .map(error => toImportError(header, error, language))
    .map(
      ({column, columnLetter, message}) =>
        `${column} (${columnLetter}${rowNumber}): ${message}`,
    );
  return [rowNumber, sentences.join(' ')];
}

export async function buildRefusedRowsWorkbook(
  database: Database,
  context: Context,
  file: ImportFile,
): Promise<FileReply> {
  const {language} = context.user;
  const parsedFile = await runInWorker('parseImportFile', file);
  const reasonBatches: string[] = [];
  await runImportTransaction(database, context, async transactionContext => {
    for await (const rows of planBatches(
      createImporter(transactionContext, file.kind),
      parsedFile,
    )) {
      const refusedRows = rows.filter(row => row.outcome === 'refused');
      reasonBatches.push(
        JSON.stringify(
          refusedRows.map(row => toRowReason(parsedFile.header, row, language)),
        ),
      );
    }
  });
  return {
    name: `${file.kind}-refused-rows.xlsx`,
    type: XLSX_TYPE,
    bytes: await runInWorker('packRefusedRows', {
      ...file,
      language,
      reasonBatches,
    }),
  };
}
