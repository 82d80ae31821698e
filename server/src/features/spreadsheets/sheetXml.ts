import {AppError, INDIA_OFFSET_MS} from '@pumpsetu/domain';
import {toExcelDays} from './excelDays';

export const MAIN_NAMESPACE =
  'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

export const LAST_EXCEL_ROW = 1_048_576;

const FORMATS = {
  text: '@',
  number: 'General',
  money:
    '[>=10000000]##\\,##\\,##\\,##0.00;[>=100000]##\\,##\\,##0.00;#,##0.00',
  percent: '0.0%',
  day: 'dd\\-mmm\\-yyyy',
  instant: 'dd\\-mmm\\-yyyy\\ hh:mm',
  month: 'mmm\\-yyyy',
};

export type ColumnType = keyof typeof FORMATS;

type PlainValue = string | number | null | undefined;

/** A cell has its column's type unless it names another. */
export type SheetValue = PlainValue | {type: ColumnType; value: PlainValue};

export interface PackedSheet {
  name: string;
  columns: {title: string; type: ColumnType}[];
  /** Each is the JSON of some rows of values. */
  batches: string[];
}

const TYPES = Object.keys(FORMATS);
const HEADER_STYLE = 1;
const FIRST_CUSTOM_FORMAT = 164;

function getStyleIndex(type: ColumnType): number {
  return HEADER_STYLE + 1 + TYPES.indexOf(type);
}

export const STYLES_XML = [
  `<styleSheet xmlns="${MAIN_NAMESPACE}"><numFmts count="${TYPES.length}">`,
  ...Object.values(FORMATS).map(
    (code, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT + index}" formatCode="${escapeXml(code)}"/>`,
  ),
  '</numFmts><fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>',
  '<font><b/><sz val="11"/><name val="Calibri"/></font></fonts>',
  '<fills count="2"><fill><patternFill patternType="none"/></fill>',
  '<fill><patternFill patternType="gray125"/></fill></fills>',
  '<borders count="1"><border/></borders>',
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0"/></cellStyleXfs>',
  `<cellXfs count="${TYPES.length + 2}"><xf numFmtId="0" fontId="0" xfId="0"/>`,
  '<xf numFmtId="0" fontId="1" xfId="0" applyFont="1"/>',
  ...TYPES.map(
    (_, index) =>
      `<xf numFmtId="${FIRST_CUSTOM_FORMAT + index}" fontId="0" xfId="0" applyNumberFormat="1"/>`,
  ),
  '</cellXfs><cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>',
].join('');

/** Excel spells what XML forbids as _x0001_, so text that looks like that is escaped too. */
export function escapeXml(text: string): string {
  return text
    .replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`)
    .replace(
      /[^\t\n\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]|_(?=x[\dA-Fa-f]{4})/gu,
      character =>
        `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );
}

/** A, B … Z, AA, from 0. */
export function getColumnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? last
    : getColumnLetters(Math.floor(index / 26) - 1) + last;
}

// A string cell is never a formula, whatever it starts with.
function buildTextCellXml(
  address: string,
  text: string,
  style: number,
): string {
  return `<c r="${address}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escapeXml(text)}</t></is></c>`;
}

function toNumber(type: ColumnType, value: string | number): number {
  switch (type) {
    case 'day':
    case 'month':
      return toExcelDays(new Date(value).getTime());
    case 'instant':
      return toExcelDays(new Date(value).getTime() + INDIA_OFFSET_MS);
    case 'percent':
      return Number(value) / 100;
    default:
      return Number(value);
  }
}

function buildCellXml(
  address: string,
  type: ColumnType,
  value: SheetValue,
): string {
  if (value === null || value === undefined || value === '') {
    return '';
  }
  if (typeof value === 'object') {
    return buildCellXml(address, value.type, value.value);
  }
  const number = type === 'text' ? NaN : toNumber(type, value);
  return Number.isFinite(number)
    ? `<c r="${address}" s="${getStyleIndex(type)}"><v>${number}</v></c>`
    : buildTextCellXml(address, String(value), getStyleIndex('text'));
}

function buildColumnsXml({columns, batches}: PackedSheet): string {
  const firstRows: SheetValue[][] = JSON.parse(batches[0] ?? '[]');
  const definitions = columns.map(({title, type}, index) => {
    const lengths = firstRows.map(row => String(row[index] ?? '').length);
    const width = Math.min(Math.max(12, title.length, ...lengths) + 4, 70);
    // The column's own style keeps a serial that is typed in later as text.
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${getStyleIndex(type)}" customWidth="1"/>`;
  });
  return `<cols>${definitions.join('')}</cols>`;
}

/** A worksheet's XML, a batch of rows at a time. */
export function* buildSheetXml(sheet: PackedSheet): Generator<string> {
  const {columns, batches} = sheet;
  const titles = columns.map(({title}, index) =>
    buildTextCellXml(`${getColumnLetters(index)}1`, title, HEADER_STYLE),
  );
  yield `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>`;
  yield `${buildColumnsXml(sheet)}<sheetData><row r="1">${titles.join('')}</row>`;

  let last = 1;
  for (const batch of batches) {
    const rows = (JSON.parse(batch) as SheetValue[][]).map(values => {
      const row = ++last;
      const cells = columns.map(({type}, index) =>
        buildCellXml(getColumnLetters(index) + row, type, values[index]),
      );
      return `<row r="${row}">${cells.join('')}</row>`;
    });
    if (last > LAST_EXCEL_ROW) {
      throw new AppError('too_much_data');
    }
    yield rows.join('');
  }
  yield `</sheetData><autoFilter ref="A1:${getColumnLetters(columns.length - 1)}${last}"/></worksheet>`;
}
