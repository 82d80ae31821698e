import type {Cell} from '@pumpsetu/domain';
import {format} from 'numfmt';
import {fromExcelDays, LAST_EXCEL_DAY, MAC_EPOCH} from '../excelDays';

export interface CellFormat {
  pattern: string;
  isDate: boolean;
}

/** The data that all the worksheets of a workbook refer to. */
export interface WorkbookData {
  sharedStrings: string[];
  formats: CellFormat[];
  uses1904Dates: boolean;
}

/** The attributes and content of a `<c>` element. */
export interface RawCell {
  columnIndex: number;
  type?: string;
  styleIndex?: string;
  value?: string;
  hasFormula?: boolean;
}

interface TextCollector {
  onOpenTag(tag: string): void;
  onCloseTag(tag: string, text: string): void;
  flushText(): string;
}

const GENERAL_FORMAT: CellFormat = {pattern: 'General', isDate: false};

function unescapeText(text: string): string {
  return text
    .replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    )
    .trim();
}

/** Concatenates the runs of a rich text string, without its phonetic runs (`<rPh>`). */
export function createTextCollector(): TextCollector {
  let buffer = '';
  let isPhonetic = false;
  return {
    onOpenTag(tag) {
      if (tag === 'rPh') {
        isPhonetic = true;
      }
    },
    onCloseTag(tag, text) {
      if (tag === 'rPh') {
        isPhonetic = false;
      } else if (tag === 't' && !isPhonetic) {
        buffer += text;
      }
    },
    flushText() {
      const text = buffer && unescapeText(buffer);
      buffer = '';
      return text;
    },
  };
}

function formatNumber(pattern: string, value: number): string {
  return pattern === GENERAL_FORMAT.pattern || pattern === '@'
    ? String(value)
    : format(pattern, value, {throws: false, invalid: String(value)}).trim();
}

function toNumericCell(raw: RawCell, workbook: WorkbookData): Cell {
  // Excel has 15 significant digits; further digits are floating-point error.
  const value = Number(Number(raw.value).toPrecision(15));
  if (!Number.isFinite(value)) {
    return '#NUM!';
  }
  const {pattern, isDate} =
    workbook.formats[Number(raw.styleIndex ?? 0)] ?? GENERAL_FORMAT;
  if (!isDate) {
    return {type: 'number', value, text: formatNumber(pattern, value)};
  }
  const days = workbook.uses1904Dates ? value + MAC_EPOCH : value;
  return days >= 0 && days <= LAST_EXCEL_DAY
    ? {
        type: 'day',
        value: fromExcelDays(days),
        text: formatNumber(pattern, days),
      }
    : '#NUM!';
}

export function toCell(raw: RawCell, workbook: WorkbookData): Cell {
  const {type, value, hasFormula} = raw;
  if (!value) {
    // Some programs save a formula without evaluating it.
    const isEmptyResult = type === 'str' && value === '';
    return hasFormula && !isEmptyResult ? '#N/A' : '';
  }
  switch (type) {
    case 's':
      return workbook.sharedStrings[Number(value)] ?? '#REF!';
    case 'str':
    case 'inlineStr':
    case 'e':
      return unescapeText(value);
    case 'b':
      return /1|true/.test(value) ? 'TRUE' : 'FALSE';
    case 'd':
      return {type: 'day', value: value.slice(0, 10), text: value.slice(0, 10)};
    default:
      return toNumericCell(raw, workbook);
  }
}
