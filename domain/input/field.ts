// Inputs as people type them. Each gives the value in the form that is stored.
import * as v from 'valibot';
import {isDay} from '../values/dates';
import {isGstin} from '../values/gstin';
import {MAX_RUPEES, toPaise, toRupees} from '../values/money';
import {
  cleanCode,
  readMobile,
  readNumber,
  toLatinDigits,
} from '../values/typed';
import {packProblem} from './problems';

type TextField = v.GenericSchema<string, string>;
type NumberField = v.GenericSchema<string | number, number>;

// PostgreSQL and spreadsheets refuse control characters and half a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

/** Text that may be empty. */
export function freeText(maxLength: number): TextField {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength),
    v.check(
      typed => !UNSTORABLE.test(typed),
      packProblem('invalid_characters'),
    ),
    v.normalize('NFC'),
  );
}

export function text(maxLength: number): TextField {
  return v.pipe(freeText(maxLength), v.minLength(1));
}

/** May be left out, which gives undefined, or left empty, which gives null. */
export function blankable<Input, Output>(
  schema: v.GenericSchema<Input, Output>,
): v.OptionalSchema<v.GenericSchema<Input | null, Output | null>, undefined> {
  const emptyAsNull = v.pipe(
    v.unknown() as v.GenericSchema<Input | null>,
    v.transform(typed =>
      typeof typed === 'string' && !typed.trim() ? null : typed,
    ),
    v.nullable(schema),
  );
  return v.optional(emptyAsNull);
}

/** A number, or its text. `keywords` are copied into the field's OpenAPI schema. */
function createNumberField(keywords: Record<string, number>): NumberField {
  return v.pipe(
    v.union([v.number(), v.string()]),
    v.metadata(keywords),
    v.check(input => input !== '', packProblem('required')),
    v.transform(input =>
      typeof input === 'string' ? readNumber(input) : input,
    ),
    v.number(packProblem('invalid_number')),
  );
}

export function integer(min: number, max: number): NumberField {
  return v.pipe(
    createNumberField({minimum: min, maximum: max, multipleOf: 1}),
    v.integer(),
    v.minValue(min),
    v.maxValue(max),
  );
}

/** A number with at most two decimals. */
export function decimal(min: number, max: number): NumberField {
  return v.pipe(
    createNumberField({minimum: min, maximum: max}),
    v.minValue(min),
    v.maxValue(max),
    v.check(
      value => toRupees(toPaise(value)) === value,
      packProblem('too_many_decimals'),
    ),
  );
}

export const rupees = decimal(0, MAX_RUPEES);
export const percent = decimal(0, 100);

export const id = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const name = text(120);
export const address = text(400);
export const remark = text(500);

/** A boolean, also as a query string spells it. */
export const yesNo = v.pipe(
  v.union([v.boolean(), v.picklist(['true', 'false', '1', '0', ''])]),
  v.transform(given => given === true || given === 'true' || given === '1'),
);

export const day = v.pipe(
  v.string(),
  v.metadata({format: 'date'}),
  v.transform(toLatinDigits),
  v.check(isDay, packProblem('invalid_date')),
);

export const month = v.pipe(
  v.string(),
  v.metadata({description: 'YYYY-MM'}),
  v.check(typed => isDay(`${typed}-01`), packProblem('invalid_date')),
);

/** An ISO timestamp with its offset, given back in UTC. */
export const instant = v.pipe(
  v.string(),
  v.isoTimestamp(packProblem('invalid_date')),
  v.check(
    typed => isDay(typed.slice(0, 10)) && !Number.isNaN(Date.parse(typed)),
    packProblem('invalid_date'),
  ),
  v.transform(typed => new Date(typed).toISOString()),
);

export const mobile = v.pipe(
  text(30),
  v.transform(readMobile),
  v.string(packProblem('invalid_mobile')),
);

/** An office's number, which may be a landline or toll-free. */
export const phone = v.pipe(
  text(24),
  v.transform(toLatinDigits),
  v.regex(/^\+?(?:[ ()-]*\d){8,13}$/, packProblem('invalid_phone')),
);

export const email = v.pipe(text(200), v.email(packProblem('invalid_email')));

export const gstin = v.pipe(
  text(30),
  v.transform(cleanCode),
  v.check(isGstin, packProblem('invalid_gstin')),
);

export const serial = v.pipe(
  v.string(),
  v.transform(cleanCode),
  v.minLength(1),
  v.maxLength(40),
  v.regex(/^[A-Z0-9][A-Z0-9/_.-]*$/, packProblem('invalid_serial')),
);
