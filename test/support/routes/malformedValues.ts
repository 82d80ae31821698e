import fc from 'fast-check';

/** Sent to every field: PostgreSQL rejects each of them if validation lets it through. */
export const UNSTORABLE_VALUES = ['a\u0000b', 'a\ud800', 2 ** 53];

/** Sent to every id field, where it would violate a foreign key. */
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const texts = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\u200b',
    '%_\\',
    '\'"; --',
    '{{limit}} $& $1',
    '__proto__',
    'constructor',
    'અંબિકા पंप 🚜',
    '\ufb2c'.repeat(120),
    'a '.repeat(50),
    'x'.repeat(12_000),
  ),
  fc.string({unit: 'binary', maxLength: 12}),
);

const numbers = fc.constantFrom<unknown>(
  0,
  -1,
  0.001,
  0.01,
  100,
  9999,
  100_000,
  1_000_000,
  9_999_999.99,
  2 ** 31,
  -(2 ** 63),
  Number.MAX_VALUE,
  Number.MIN_VALUE,
  'NaN',
  '1e999',
  '9'.repeat(400),
  '૧૨',
);

const dates = fc.constantFrom(
  '0000-01-01',
  '1900-01-01',
  '2099-12-31',
  '9999-12-31',
  '2027-02-29',
  '2027-13-01',
  '२०२७-०१-०१',
  '1900-01',
  '2099-12',
  '2027-00',
  '1900-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59-23:59',
  '2027-02-30T10:00:00Z',
  '2027-03-01T24:00:60Z',
  'infinity',
);

const wrongTypes = fc.constantFrom<unknown>(
  undefined,
  null,
  true,
  [],
  [null],
  ['1', '2'],
  [[]],
  {},
  {length: 1},
  {toString: null},
  JSON.parse('{"__proto__": {"role": "ho"}}'),
  {constructor: {prototype: {role: 'ho'}}},
);

const anyValues = fc.oneof(texts, numbers, dates, wrongTypes);

/** Half of the values have the type of `validValue`, so that many pass validation. */
export function createMalformedValues(
  validValue: unknown,
): fc.Arbitrary<unknown> {
  if (typeof validValue === 'number') {
    return fc.oneof(numbers, anyValues);
  }
  if (typeof validValue === 'string') {
    return fc.oneof(/^\d{4}-\d\d/.test(validValue) ? dates : texts, anyValues);
  }
  return anyValues;
}
