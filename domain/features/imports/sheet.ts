import type {Problem} from '../../errors/AppError';
import type {Day} from '../../values/dates';

/** Trimmed text, or a workbook's number or date with the `text` that its format displays. */
export type Cell =
  | string
  | {type: 'number'; value: number; text: string}
  | {type: 'day'; value: Day; text: string};

export interface SheetRow {
  /** 1-based, as a spreadsheet program displays it. */
  rowNumber: number;
  cells: Cell[];
}

export interface RowError extends Problem {
  rowNumber: number;
  columnIndex: number;
  /** The start of the cell's text. */
  value?: string;
}

export function getCellText(cell: Cell = ''): string {
  return typeof cell === 'string' ? cell : cell.text;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u200b]+/g, ' ').trim();
}
