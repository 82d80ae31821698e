import {
  getCellText,
  isReasonTitle,
  isRoundedNumber,
  listColumnIndexes,
  normalizeNumbers,
  REASON_COLUMN_TITLE,
  toCodeText,
  toNumberText,
  type Cell,
  type ImportTable,
  type Language,
} from '@pumpsetu/domain';
import {packWorkbook} from '../spreadsheets/packWorkbook';
import type {SheetValue} from '../spreadsheets/sheetXml';
import {splitIntoBatches} from './batches';
import {readImportTable, type ImportFile} from './readImportTable';

export type RowReason = [rowNumber: number, reason: string];

interface RefusedRowsInput extends ImportFile {
  language: Language;
  /** Each is a JSON array of RowReason. */
  reasonBatches: string[];
}

/** A value that a second import parses exactly as it parsed `cell`. */
function toSheetValue(
  table: ImportTable,
  columnIndex: number,
  cell: Cell = '',
): SheetValue {
  if (
    typeof cell === 'string' ||
    table.header.specIndexes.includes(columnIndex)
  ) {
    return getCellText(cell);
  }
  if (cell.type === 'day') {
    return {type: 'day', value: cell.value};
  }
  // Written in full, the rounded digits would be accepted as a valid serial.
  if (isRoundedNumber(cell)) {
    return cell.value.toExponential(5).toUpperCase();
  }
  return listColumnIndexes(table, 'number').includes(columnIndex)
    ? toNumberText(cell)
    : toCodeText(cell);
}

/** A worker task: writes the refused rows under the file's own titles, each after its reason. */
export async function packRefusedRows({
  language,
  reasonBatches,
  ...file
}: RefusedRowsInput): Promise<Uint8Array> {
  const table = await readImportTable(file);
  normalizeNumbers(table);
  const {titles} = table.header;
  const reasons = new Map(
    reasonBatches.flatMap(batch => JSON.parse(batch) as RowReason[]),
  );
  const rows = table.rows.filter(row => reasons.has(row.rowNumber));
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    titles.length,
  );
  const columnIndexes = [...Array(columnCount).keys()].filter(
    index => !isReasonTitle(titles[index] ?? ''),
  );

  return packWorkbook([
    {
      name: file.kind,
      columns: [
        REASON_COLUMN_TITLE[language],
        ...columnIndexes.map(index => titles[index] ?? ''),
      ].map(title => ({
        title,
        type: 'text',
      })),
      batches: splitIntoBatches(rows).map(batch =>
        JSON.stringify(
          batch.map(({rowNumber, cells}) => [
            reasons.get(rowNumber),
            ...columnIndexes.map(index =>
              toSheetValue(table, index, cells[index]),
            ),
          ]),
        ),
      ),
    },
  ]);
}
