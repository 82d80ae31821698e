import {
  AppError,
  createRowLimitError,
  getCellText,
  IMPORT_LIMITS,
  type SheetRow,
} from '@pumpsetu/domain';

/** One worksheet of a workbook, or a text file split by one delimiter. */
export interface SheetSource {
  sheetName?: string;
  delimiter?: string;
  /** Returns the non-empty rows: all of them, or the first `maxRowCount`. */
  readRows(maxRowCount?: number): Promise<SheetRow[]>;
}

interface RowCollector {
  rows: SheetRow[];
  addRow(row: SheetRow): void;
}

// Allows for titles, repeated headers and totals; `parseTable` enforces the exact limit.
const MAX_ROW_COUNT = IMPORT_LIMITS.rows * 1.05;

/** Drops empty rows and trailing empty cells, and throws as soon as a limit is exceeded. */
export function createRowCollector(): RowCollector {
  const rows: SheetRow[] = [];
  let cellCount = 0;
  return {
    rows,
    addRow({rowNumber, cells}) {
      const width = cells.findLastIndex(cell => cell !== '') + 1;
      cellCount += width;
      if (
        width > IMPORT_LIMITS.columns ||
        cellCount > IMPORT_LIMITS.cells ||
        cells.some(cell => getCellText(cell).length > IMPORT_LIMITS.cellLength)
      ) {
        throw new AppError('too_much_data');
      }
      if (width > 0) {
        rows.push({rowNumber, cells: cells.slice(0, width)});
      }
      if (rows.length > MAX_ROW_COUNT) {
        throw createRowLimitError();
      }
    },
  };
}
