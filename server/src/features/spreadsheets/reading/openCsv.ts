import {
  AppError,
  createRowLimitError,
  IMPORT_LIMITS,
  type SheetRow,
} from '@pumpsetu/domain';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {LAST_EXCEL_ROW} from '../sheetXml';
import {createRowCollector, type SheetSource} from './sheetSource';

const DELIMITERS = [',', ';', '\t', '|'];

// With the wrong delimiter a whole sample can be one cell.
const SAMPLE_LENGTH = IMPORT_LIMITS.cellLength;

function parseCsv(
  text: string,
  delimiter: string,
  maxRowCount?: number,
): SheetRow[] {
  // A sample may use the wrong delimiter, so its quoting and width are not validated.
  const isSample = maxRowCount !== undefined;
  const {rows, addRow} = createRowCollector();
  let rowNumber = 0;
  Papa.parse<string[]>(isSample ? text.slice(0, SAMPLE_LENGTH) : text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({data, errors}, parser) {
      rowNumber += 1;
      if (rowNumber > LAST_EXCEL_ROW + 1) {
        throw createRowLimitError();
      }
      if (errors.length > 0 && !isSample) {
        throw new AppError('import_broken_quotes', {row: rowNumber});
      }
      const cells = isSample ? data.slice(0, IMPORT_LIMITS.columns) : data;
      addRow({rowNumber, cells: cells.map(cell => cell.trim())});
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

/** Returns one source per delimiter; the caller selects the one that has its columns. */
export function openCsv(bytes: Buffer): SheetSource[] {
  const text = iconv
    .decode(bytes, chardet.detect(bytes) as string)
    .replace(/\r\r\n|\r\n?/g, '\n');
  return DELIMITERS.map(delimiter => ({
    delimiter,
    readRows: async maxRowCount => parseCsv(text, delimiter, maxRowCount),
  }));
}
