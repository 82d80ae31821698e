import fc from 'fast-check';
import iconv from 'iconv-lite';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import writeWorkbook from 'write-excel-file/node';
import {ok, refused} from '../support/caller';
import {
  buildTestWorkbook,
  listErrorLocations,
  postImport,
} from '../support/imports';
import {holds} from '../support/seeded';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
await server.createModel({code: 'V6'});

const PART_ROWS = [
  ['code', 'name', 'price'],
  ['IMP-1', 'Impeller 45° – stainless steel', '500'],
  ['BRG-2', 'Thrust bearing “heavy duty” set', '840.5'],
];
const toCsv = (delimiter = ',', newline = '\n') =>
  PART_ROWS.map(row => row.join(delimiter)).join(newline);
await ok(postImport(ho, 'parts', toCsv()));

const previewImport = (kind: string, content) =>
  ok(postImport(ho, `${kind}?dryRun=true`, content));

const EQUIVALENT_FILES = {
  semicolons: toCsv(';').replace('840.5', '840,5'),
  tabs: toCsv('\t'),
  'CRLF line ends': toCsv(',', '\r\n'),
  'CR line ends': toCsv(',', '\r'),
  'a UTF-8 byte order mark': `\ufeff${toCsv()}`,
  'UTF-16': iconv.encode(toCsv('\t'), 'utf16le', {addBOM: true}),
  'Windows-1252': iconv.encode(toCsv(), 'windows-1252'),
  'empty rows': toCsv(',', '\n\n,,\n'),
  'an empty first column': `,${toCsv(',', '\n,')}`,
  'a title above the header': `Price list, April 2026\nName;Rajkot branch\n\n${toCsv(';')}`,
  'columns in another order': PART_ROWS.map(row => row.toReversed().join()),
  'other column titles': toCsv().replace(
    'code,name,price',
    'Part No.,DESCRIPTION,Rate (Rs.)',
  ),
  'XLSX format': await buildTestWorkbook(PART_ROWS),
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`a file with ${description} equals the clean file`, async () => {
    assert.deepEqual(await ok(postImport(ho, 'parts', content)), {
      created: 0,
      updated: 0,
      unchanged: 2,
      errors: [],
    });
  });
}

const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const REFUSED_FILES: [description: string, content: any, code: string][] = [
  ['an empty file', '', 'import_no_rows'],
  ['a header without rows', 'code,name,price', 'import_no_rows'],
  ['a file without a header', 'P1,Impeller,500', 'import_no_header'],
  [
    'a repeated column',
    'code,name,price,Price\nP1,Nut,1,2',
    'import_duplicate_column',
  ],
  [
    'an unclosed quote',
    'code,name,price\nP1,"Nut,5\nP2,Bolt,6',
    'import_broken_quotes',
  ],
  ['a PDF', '%PDF-1.7\n', 'import_unreadable'],
  ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex'), 'import_unreadable'],
  [
    'a truncated workbook',
    EQUIVALENT_FILES['XLSX format'].subarray(0, 1500),
    'import_unreadable',
  ],
  ['an XLS file', COMPOUND_FILE, 'import_legacy_workbook'],
  [
    'an encrypted workbook',
    Buffer.concat([COMPOUND_FILE, Buffer.from('EncryptedPackage', 'utf16le')]),
    'import_password_protected',
  ],
];

for (const [description, content, code] of REFUSED_FILES) {
  test(`${description} is refused as ${code}`, async () => {
    await refused(postImport(ho, 'parts', content), 422, code);
  });
}

test('arbitrary bytes are refused with 422', async () => {
  await holds(
    fc.asyncProperty(
      fc.uint8Array({maxLength: 300, size: 'max'}),
      async bytes => {
        assert.equal((await postImport(ho, 'parts', bytes)).status, 422);
      },
    ),
    50,
  );
});

test('a file over 20 MB is refused', async () => {
  await refused(
    postImport(ho, 'parts', Buffer.alloc(20 * 2 ** 20 + 1)),
    413,
    'file_too_large',
  );
});

test('a file over 200,000 rows is refused', async () => {
  await refused(
    postImport(ho, 'parts', `code,name,price${'\na,b,1'.repeat(200_001)}`),
    413,
    'import_too_many_rows',
  );
});

test('a missing column is named', async () => {
  const {details} = await refused(
    postImport(ho, 'serials', [
      'Dispatch list',
      'Serial No.,Model Code',
      'A1,V6',
    ]),
    422,
    'import_missing_column',
  );
  assert.deepEqual(listErrorLocations(details), [
    [2, 'mfg_date', 'import_missing_column'],
  ]);
});

test('month-first dates refuse the file even with skipInvalid', async () => {
  const lines = [
    'serial,model_code,mfg_date',
    'A1,V6,03/04/2026',
    'A2,V6,04/23/2026',
  ];
  const {details} = await refused(
    postImport(ho, 'serials?skipInvalid=true', lines),
    422,
    'import_month_first_dates',
  );
  assert.deepEqual(listErrorLocations(details), [
    [3, 'mfg_date', 'import_month_first_dates'],
  ]);
});

test('a date cell is read by its value, whatever its format', async () => {
  const workbook = await buildTestWorkbook([
    ['SERIAL NUMBER', 'Model Code', 'Mfg. Date'],
    ['B1', 'V6', new Date('2026-04-23')],
  ]);
  await ok(postImport(ho, 'serials', workbook));
  assert.equal((await ok(ho.get('/serials/B1'))).mfgDate, '2026-04-23');
});

test('000120 and 120 are different serials', async () => {
  const result = await ok(
    postImport(ho, 'serials', [
      'serial,model_code,mfg_date',
      '000120,V6,3-4-26',
      '120,V6,3-4-26',
    ]),
  );
  assert.equal(result.created, 2);
});

test("a CSV error has the spreadsheet's row number and the file's column title", async () => {
  const result = await previewImport('parts', [
    'Price list',
    '',
    'Code,Name,Unit Price',
    'P1,"Two\nlines",5',
    '',
    'P2,Nut,free',
  ]);
  assert.deepEqual(listErrorLocations(result), [
    [6, 'Unit Price', 'invalid_number'],
  ]);
});

test("an XLSX error has the sheet's row number and column letter", async () => {
  const workbook = await buildTestWorkbook([
    [],
    [null, ...PART_ROWS[0]],
    [],
    [null, 'P1', 'Nut', 'free'],
  ]);
  const [{row, columnLetter}] = (await previewImport('parts', workbook)).errors;
  assert.deepEqual([row, columnLetter], [4, 'D']);
});

test('a key with two different rows names both', async () => {
  const {errors} = await previewImport('parts', [
    'code,name,price',
    'P1,Nut,5',
    'P2,Bolt,6',
    'p1,Nut,7',
  ]);
  assert.deepEqual(
    errors.map(({row, message}) => [row, message.slice(0, 9)]),
    [
      [2, 'Rows 2, 4'],
      [4, 'Rows 2, 4'],
    ],
  );
});

test('an exactly repeated row counts as unchanged', async () => {
  const {created, unchanged} = await previewImport('parts', [
    'code,name,price',
    'P1,Nut,5',
    'P1,Nut,5.00',
  ]);
  assert.deepEqual([created, unchanged], [1, 1]);
});

test('an unquoted thousands comma refuses the row', async () => {
  const result = await previewImport('parts', [
    'code,name,price',
    'P1,Motor,1,500',
  ]);
  assert.deepEqual(listErrorLocations(result), [[2, 'D', 'import_extra_cell']]);
});

test('unknown columns are reported', async () => {
  const result = await previewImport('parts', [
    'Sr. No.,code,name,price,Rack',
    '1,P1,Nut,5,B2',
  ]);
  assert.deepEqual(result.ignoredColumns, ['Sr. No.', 'Rack']);
});

test('total rows and repeated headers are reported, not refused', async () => {
  const {ignoredRowCount, errors} = await previewImport('parts', [
    toCsv(),
    'code,name,price',
    'Total,2 parts,1340.5',
    'Grand Total,,1340.5',
  ]);
  assert.deepEqual([ignoredRowCount, errors], [3, []]);
});

test('the sheet that has the columns is read', async () => {
  const workbook = await writeWorkbook([
    {sheet: 'Notes', data: [['Name']]},
    {sheet: 'Prices', data: PART_ROWS},
  ]).toBuffer();
  assert.equal((await previewImport('parts', workbook)).sheet, 'Prices');
});

test('two sheets that have the columns refuse the file', async () => {
  const workbook = await writeWorkbook(
    ['April', 'May'].map(sheet => ({sheet, data: PART_ROWS})),
  ).toBuffer();
  await refused(
    postImport(ho, 'parts', workbook),
    422,
    'import_several_sheets',
  );
});
