import {
  addDays,
  findHeader,
  formatRupees,
  IMPORT_COLUMN_LABELS,
  IMPORT_COLUMNS,
  IMPORT_KINDS,
  LANGUAGES,
  parseTable,
  resolveHeader,
  type Cell,
  type ImportKind,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import moment from 'moment';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const VALID_ROWS = {
  models: {
    code: 'V6',
    name: 'V6',
    hp: '5',
    stage: '8',
    phase: '3',
    category: 'Borewell',
  },
  parts: {code: 'P1', name: 'Impeller', price: '500'},
  serials: {serial: 'A1', model_code: 'V6', mfg_date: '2026-04-03'},
  users: {
    login_id: 'ambika',
    name: 'Ambika Machinery',
    mobile: '9000000001',
    role: 'dealer',
    branch: 'Rajkot',
  },
};

/** Parses `cells` as one column of otherwise valid rows. Returns each value, or its error code. */
function parseColumn(
  kind: ImportKind,
  column: string,
  cells: Cell[],
  delimiter?: string,
) {
  const keyColumn = IMPORT_COLUMNS[kind][0].name;
  const records = cells.map((cell, index) => ({
    ...VALID_ROWS[kind],
    [keyColumn]: `key${index}`,
    [column]: cell,
  }));
  const header = resolveHeader(
    kind,
    findHeader(kind, [{rowNumber: 1, cells: Object.keys(records[0])}]),
  );
  const rows = records.map((record, index) => ({
    rowNumber: index + 2,
    cells: Object.values(record),
  }));
  return parseTable({kind, header, rows, delimiter}).map(row =>
    row.values ? row.values[column] : row.errors[0].code,
  );
}

const parseCell = (
  kind: ImportKind,
  column: string,
  cell: Cell,
  delimiter?: string,
) => parseColumn(kind, column, [cell], delimiter)[0];

const createNumber = (value: number, text = String(value)): Cell => ({
  type: 'number',
  value,
  text,
});

const anyDay = fc
  .integer({min: 0, max: 25_000})
  .map(offset => addDays('1990-01-01', offset));
const anyPrice = fc
  .integer({min: 0, max: 999_999_999})
  .map(paise => paise / 100);

const DATE_FORMATS = [
  'DD/MM/YYYY',
  'D-M-YY',
  'DD.MM.YYYY',
  'D-MMM-YYYY',
  'DD-MMM-YY',
  'YYYY-MM-DD',
  'YYYYMMDD',
  'Do MMMM YYYY',
  'dddd, MMMM D, YYYY',
  'DD/MM/YYYY h:mm A',
  'YYYY-MM-DD HH:mm:ss',
];

test('every supported date format parses to the same day', () => {
  holds(
    fc.property(anyDay, fc.constantFrom(...DATE_FORMATS), (day, format) => {
      assert.equal(
        parseCell('serials', 'mfg_date', moment.utc(day).format(format)),
        day,
      );
    }),
  );
});

test('a date that is valid only month-first refuses the file', () => {
  holds(
    fc.property(anyDay, day => {
      fc.pre(moment.utc(day).date() > 12);
      const cells = ['03/04/2026', moment.utc(day).format('MM/DD/YYYY')];
      assert.throws(() => parseColumn('serials', 'mfg_date', cells), {
        code: 'import_month_first_dates',
      });
    }),
  );
});

test('every supported price format parses to the same amount', () => {
  holds(
    fc.property(anyPrice, price => {
      const cells = [
        formatRupees(price),
        `Rs. ${price}/-`,
        price.toLocaleString('en-US'),
        createNumber(price),
      ];
      assert.deepEqual(
        parseColumn('parts', 'price', cells),
        cells.map(() => price),
      );
    }),
  );
});

test('a decimal comma in a semicolon file parses to the same amount', () => {
  holds(
    fc.property(anyPrice, price => {
      const text = price.toLocaleString('de-DE', {minimumFractionDigits: 2});
      assert.equal(parseCell('parts', 'price', text, ';'), price);
    }),
  );
});

test('a text serial retains every digit', () => {
  holds(
    fc.property(fc.stringMatching(/^\d{1,40}$/, {size: 'medium'}), serial => {
      assert.equal(parseCell('serials', 'serial', serial), serial);
    }),
  );
});

test('a serial in scientific notation is refused', () => {
  holds(
    fc.property(fc.double({min: 1e11, max: 1e30, noNaN: true}), value => {
      assert.equal(
        parseCell('serials', 'serial', value.toExponential(5).toUpperCase()),
        'import_rounded_number',
      );
    }),
  );
});

test('arbitrary text in a number column gives a finite number or an error', () => {
  holds(
    fc.property(
      fc.string({unit: fc.constantFrom(...'019.,-/ eE₹७\0')}),
      text => {
        const result = parseCell('parts', 'price', text.trim(), ';');
        assert.ok(
          typeof result === 'string' ||
            (Number.isFinite(result) && result >= 0),
        );
      },
    ),
  );
});

const CELL_CASES: [ImportKind, column: string, Cell, expected: unknown][] = [
  ['models', 'hp', '7.5 HP', 7.5],
  ['models', 'hp', '૭.૫', 7.5],
  ['models', 'hp', '7,5', 'invalid_number'],
  ['models', 'hp', '5.5 kW', 'invalid_number'],
  [
    'models',
    'hp',
    {type: 'day', value: '2026-05-07', text: '7-May'},
    'invalid_number',
  ],
  ['models', 'stage', '10 stages', 10],
  ['models', 'phase', 'Three phase', 3],
  ['models', 'phase', '1PH', 1],
  ['models', 'phase', '2', 'import_invalid_choice'],
  ['models', 'warranty_months', '2 years', 24],
  [
    'models',
    'code',
    {type: 'day', value: '2026-04-03', text: '3-Apr'},
    'import_code_is_date',
  ],
  ['parts', 'name', '??????', 'import_lost_characters'],
  ['parts', 'price', '', 'required'],
  ['parts', 'price', '-5', 'too_small'],
  ['parts', 'price', createNumber(589.9882, '589.99'), 589.99],
  ['parts', 'price', createNumber(589.9882), 'too_many_decimals'],
  ['parts', 'price', createNumber(589.5, '590'), 589.5],
  ['parts', 'model_codes', 'v6; V4,V8 | V6;', ['V4', 'V6', 'V8']],
  ['parts', 'model_codes', 'V6\nV4', ['V4', 'V6']],
  ['parts', 'price', '500\n600', 'invalid_number'],
  ['parts', 'active', 'No', false],
  ['serials', 'serial', 'A1\nA2', 'import_several_lines'],
  ['serials', 'serial', '893901234567.00', '893901234567'],
  ['serials', 'serial', '="000120"', '000120'],
  ['serials', 'serial', createNumber(120, '000120'), '000120'],
  ['serials', 'serial', createNumber(123456, '1,23,456.00'), '123456'],
  ['serials', 'serial', createNumber(999_999_999_999_999), '999999999999999'],
  ['serials', 'serial', createNumber(1e15), 'import_rounded_number'],
  ['serials', 'mfg_date', '31/02/2026', 'import_invalid_date'],
  ['serials', 'mfg_date', 'Apr-26', 'import_invalid_date'],
  ['serials', 'mfg_date', '2026-04-02T18:30:00Z', '2026-04-03'],
  ['serials', 'dealer_login_id', '#N/A', 'import_formula_error'],
  ['users', 'mobile', '+91 90000-00012', '9000000012'],
  ['users', 'role', 'Service Station', 'ss'],
  ['users', 'language', 'ગુજરાતી', 'gu'],
];

for (const [kind, column, cell, expected] of CELL_CASES) {
  test(`${column} ${JSON.stringify(cell)} gives ${expected}`, () => {
    assert.deepEqual(parseCell(kind, column, cell), expected);
  });
}

test('1.500 is thousands in a column that has decimal commas', () => {
  assert.deepEqual(
    parseColumn('parts', 'price', ['1.500', '7,5'], ';'),
    [1500, 7.5],
  );
});

test('1.500 is ambiguous in a semicolon file without decimal commas', () => {
  assert.equal(
    parseCell('parts', 'price', '1.500', ';'),
    'import_ambiguous_number',
  );
});

test('Indian grouping is still accepted in a semicolon file', () => {
  assert.deepEqual(
    parseColumn('parts', 'price', ['₹1,23,456.50', 'Rs. 1,500/-'], ';'),
    [123456.5, 1500],
  );
});

test('each column is recognised by its label in every language', () => {
  for (const kind of IMPORT_KINDS) {
    const names = IMPORT_COLUMNS[kind].map(column => column.name);
    for (const language of LANGUAGES) {
      const cells = names.map(name => IMPORT_COLUMN_LABELS[name][language]);
      const {columnIndexes} = resolveHeader(
        kind,
        findHeader(kind, [{rowNumber: 1, cells}]),
      );
      assert.deepEqual(
        Object.entries(columnIndexes),
        names.map((name, index) => [name, index]),
      );
    }
  }
});
