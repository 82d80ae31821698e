import {
  parseTable,
  type ImportHeader,
  type ImportResult,
} from '@pumpsetu/domain';
import {getColumnLetters} from '../spreadsheets/sheetXml';
import {splitIntoBatches} from './batches';
import {readImportTable, type ImportFile} from './readImportTable';

export interface ParsedFile {
  header: ImportHeader;
  /** Each is a JSON array of ParsedRow. */
  batches: string[];
  notes: Pick<
    ImportResult,
    'sheet' | 'ignoredColumns' | 'specColumns' | 'ignoredRowCount'
  >;
}

/** A worker task: reads the file and applies every rule that needs no database. */
export async function parseImportFile(file: ImportFile): Promise<ParsedFile> {
  const table = await readImportTable(file);
  const {header} = table;
  const rows = parseTable(table);

  const getTitle = (index: number): string =>
    header.titles[index] || getColumnLetters(index);
  const ignoredColumns = header.ignoredIndexes
    .filter(index => table.rows.some(row => row.cells[index]))
    .map(getTitle);
  const specColumns = header.specIndexes.map(getTitle);
  const ignoredRowCount = table.rows.length - rows.length;
  return {
    header,
    batches: splitIntoBatches(rows).map(batch => JSON.stringify(batch)),
    notes: {
      sheet: table.sheetName,
      ...(ignoredColumns.length > 0 && {ignoredColumns}),
      ...(specColumns.length > 0 && {specColumns}),
      ...(ignoredRowCount > 0 && {ignoredRowCount}),
    },
  };
}
