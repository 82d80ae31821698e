// Each schema converts a Cell to the input of the matching `field` schema.
import * as v from 'valibot';
import {packProblem} from '../../input/problems';
import {toPaise, toRupees} from '../../values/money';
import {cleanCode, readNumber} from '../../values/typed';
import {parseDayText} from './parseDayText';
import {collapseWhitespace, getCellText, type Cell} from './sheet';

const FORMULA_ERROR = /^#(N\/A|NAME\?|[A-Z/0]+!|#{2,})$/;

// A legacy code page saves each Hindi or Gujarati letter as "?".
const LOST_CHARACTERS = /\ufffd|\?{3}/;

const SCIENTIFIC_NOTATION = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const FORMATTED_INTEGER = /^[1-9][\d,]*(\.\d+)?(E\+\d+)?$/;
const SMALLEST_16_DIGIT_NUMBER = 1e15;

// Exports protect leading zeros as ="000120" or '000120.
const TEXT_MARKER = /^="(.*)"$|^'(.*)$/;

const filledCell = v.pipe(
  v.custom<Cell>(cell => cell !== '', packProblem('required')),
  v.check(
    cell => !FORMULA_ERROR.test(getCellText(cell)),
    packProblem('import_formula_error'),
  ),
  v.check(
    cell => !LOST_CHARACTERS.test(getCellText(cell)),
    packProblem('import_lost_characters'),
  ),
);

/** Excel stores 15 significant digits, and saves a long number to CSV as it displays it. */
export function isRoundedNumber(cell: Cell): boolean {
  return typeof cell === 'string'
    ? SCIENTIFIC_NOTATION.test(cell)
    : cell.type === 'number' &&
        Math.abs(cell.value) >= SMALLEST_16_DIGIT_NUMBER;
}

/** Retains the zeros or prefix that a number format adds, but not its grouping or decimals. */
export function toCodeText(cell: Cell): string {
  if (typeof cell === 'string') {
    return cell.replace(TEXT_MARKER, '$1$2');
  }
  return Number.isInteger(cell.value) && FORMATTED_INTEGER.test(cell.text)
    ? String(cell.value)
    : cell.text;
}

export function toNumberText(cell: Cell): string {
  if (typeof cell === 'string') {
    return cell;
  }
  // A formula's 589.9882 counts as 589.99 only if the sheet displays that.
  const isDisplayedInPaise =
    cell.type === 'number' &&
    readNumber(cell.text) === toRupees(toPaise(cell.value));
  return isDisplayedInPaise ? cell.text : String(cell.value);
}

export const textCell = v.pipe(
  filledCell,
  v.transform(cell => collapseWhitespace(getCellText(cell))),
);

// Excel may have converted an identifier to a number or a date.
const identifiersCell = v.pipe(
  filledCell,
  v.check(cell => !isRoundedNumber(cell), packProblem('import_rounded_number')),
  v.check(
    cell => typeof cell === 'string' || cell.type !== 'day',
    packProblem('import_code_is_date'),
  ),
  v.transform(toCodeText),
);

export const codeCell = v.pipe(
  identifiersCell,
  v.excludes('\n', packProblem('import_several_lines')),
  v.transform(collapseWhitespace),
);

/** Excel's Number format saves 9000000012 to CSV as 9000000012.00. */
export const digitCodeCell = v.pipe(
  codeCell,
  v.transform(text => text.replace(/^(\d+)\.00?$/, '$1')),
);

export const codeListCell = v.pipe(
  identifiersCell,
  v.transform(text =>
    text
      .split(/[;,|\n]/)
      .map(collapseWhitespace)
      .filter(code => code !== ''),
  ),
);

export const dayCell = v.pipe(
  filledCell,
  v.transform(cell => (typeof cell === 'string' ? cell : String(cell.value))),
  v.transform(parseDayText),
  v.string(packProblem('import_invalid_date')),
);

/** A number that satisfies `schema`, once `removeUnit` has been applied to its text. */
export function createNumberCell(
  schema: v.GenericSchema<string | number, number>,
  removeUnit = (text: string): string => text,
): v.GenericSchema<Cell, number> {
  return v.pipe(
    filledCell,
    // `schema` removes whitespace, which would join "5 10" into 510.
    v.check(
      cell => !/\d\s+\d/.test(toNumberText(cell)),
      packProblem('invalid_number'),
    ),
    v.transform((cell): string | number => removeUnit(toNumberText(cell))),
    schema,
  );
}

function normalizeChoice(text: string): string {
  return cleanCode(text.normalize('NFC')).replace(/[_-]|[.,]0+$/g, '');
}

/** Maps any listed spelling to its value. The error names each value's first spelling. */
export function createChoiceCell<const Value>(
  choices: [value: Value, ...spellings: string[]][],
): v.GenericSchema<Cell, Value> {
  const valuesBySpelling = new Map(
    choices.flatMap(([value, ...spellings]) =>
      spellings.map(spelling => [normalizeChoice(spelling), value] as const),
    ),
  );
  return v.pipe(
    textCell,
    v.transform(text => valuesBySpelling.get(normalizeChoice(text))),
    v.custom<Value>(
      value => value !== undefined,
      packProblem('import_invalid_choice', {
        choices: choices.map(([, spelling]) => spelling).join(', '),
      }),
    ),
  );
}
