import {AppError, type Cell, type SheetRow} from '@pumpsetu/domain';
import {createRowCollector} from './sheetSource';
import {
  createTextCollector,
  toCell,
  type RawCell,
  type WorkbookData,
} from './workbookCells';
import type {VisitXml} from './xmlArchive';

/** The 0-based column of an address such as `AB12`. */
function parseColumnIndex(address: string): number {
  const letters = /^[A-Z]{1,3}(?=\d)/.exec(address)?.[0];
  if (!letters) {
    throw new AppError('import_unreadable');
  }
  return [...letters].reduce(
    (index, letter) => (index + 1) * 26 + letter.charCodeAt(0) - 65,
    -1,
  );
}

function setCell(cells: Cell[], columnIndex: number, cell: Cell): void {
  if (cell !== '') {
    while (cells.length < columnIndex) {
      cells.push('');
    }
    cells[columnIndex] = cell;
  }
}

/** A vertically merged cell is stored in its first row, and applies to every row of its range. */
function fillMergedCells(rows: SheetRow[], ranges: string[]): void {
  const indexesByRowNumber = new Map(
    rows.map(({rowNumber}, index) => [rowNumber, index]),
  );
  for (const range of ranges) {
    const [top = 0, bottom = 0] = range.match(/\d+/g)?.map(Number) ?? [];
    const columnIndex = parseColumnIndex(range);
    const topIndex = indexesByRowNumber.get(top) ?? rows.length;
    const cell = rows[topIndex]?.cells[columnIndex];
    if (!cell) {
      continue;
    }
    for (let index = topIndex + 1; index < rows.length; index++) {
      const row = rows[index];
      if (!row || row.rowNumber > bottom || row.cells[columnIndex]) {
        break;
      }
      setCell(row.cells, columnIndex, cell);
    }
  }
}

export async function readWorksheet(
  visitXml: VisitXml,
  path: string,
  workbook: WorkbookData,
  maxRowCount = Infinity,
): Promise<SheetRow[]> {
  const {rows, addRow} = createRowCollector();
  const inlineText = createTextCollector();
  const mergedRanges: string[] = [];
  let row: SheetRow = {rowNumber: 0, cells: []};
  let cell: RawCell = {columnIndex: -1};

  await visitXml(path, {
    onOpenTag(tag, getAttribute) {
      inlineText.onOpenTag(tag);
      if (tag === 'c') {
        const address = getAttribute('r');
        cell = {
          columnIndex: address
            ? parseColumnIndex(address)
            : cell.columnIndex + 1,
          type: getAttribute('t'),
          styleIndex: getAttribute('s'),
        };
      } else if (tag === 'row') {
        row = {
          rowNumber: Number(getAttribute('r')) || row.rowNumber + 1,
          cells: [],
        };
        cell = {columnIndex: -1};
      } else if (tag === 'mergeCell') {
        mergedRanges.push(getAttribute('ref') ?? '');
      }
    },
    onCloseTag(tag, text) {
      inlineText.onCloseTag(tag, text);
      if (tag === 'v') {
        cell.value = text;
      } else if (tag === 'f') {
        cell.hasFormula = true;
      } else if (tag === 'c') {
        setCell(
          row.cells,
          cell.columnIndex,
          inlineText.flushText() || toCell(cell, workbook),
        );
      } else if (tag === 'row') {
        addRow(row);
      }
    },
    shouldStop: () => rows.length >= maxRowCount,
  });
  fillMergedCells(rows, mergedRanges);
  return rows.slice(0, maxRowCount);
}
