import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import readWorkbook from 'read-excel-file/node';
import {openSpreadsheet} from '../../server/src/features/spreadsheets/reading/openSpreadsheet';
import {writeWorkbook} from '../../server/src/features/spreadsheets/writeWorkbook';
import {buildTestWorkbook, readTestWorkbook} from '../support/imports';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function roundTripValues(type, values: unknown[]) {
  const {bytes} = await writeWorkbook('test', {
    name: 'Test',
    columns: [{title: 'Value', type, value: item => item}],
    rows: values,
  });
  return (await readTestWorkbook(bytes)).slice(1).flat();
}

function replaceXml(
  workbook: Uint8Array,
  path: string,
  pattern: RegExp,
  replacement: string,
) {
  const entries = unzipSync(workbook);
  const xml = strFromU8(entries[path]);
  assert.match(xml, pattern);
  return Buffer.from(
    zipSync({...entries, [path]: strToU8(xml.replace(pattern, replacement))}),
  );
}

async function buildWorkbookWithCells(cellsXml: string) {
  return replaceXml(
    await buildTestWorkbook([['x']]),
    SHEET_PATH,
    /<c .*<\/c>/,
    cellsXml,
  );
}

async function readCells(bytes: Buffer) {
  const [sheet] = await openSpreadsheet(bytes);
  return (await sheet.readRows()).map(row => row.cells);
}

/** Overwrites the uncompressed size that the ZIP's central directory declares for the worksheet. */
function setDeclaredSize(workbook: Buffer, size: number) {
  workbook.writeUInt32LE(size, workbook.lastIndexOf(SHEET_PATH) - 22);
  return workbook;
}

test('the writer stores text verbatim', async () => {
  const values = [
    '000120',
    '8939012345678901234',
    '=1+1',
    '<a & "b">',
    'અંબિકા',
    '_x0041_',
    'a\u0001b',
  ];
  assert.deepEqual(await roundTripValues('text', values), values);
});

test('the writer stores a day as a date', async () => {
  assert.deepEqual(await roundTripValues('day', ['2026-04-03']), [
    new Date('2026-04-03'),
  ]);
});

test('the writer stores an instant in Indian time', async () => {
  assert.deepEqual(await roundTripValues('instant', ['2026-04-03T06:30:00Z']), [
    new Date('2026-04-03T12:00:00Z'),
  ]);
});

test('the writer stores money as a number', async () => {
  assert.deepEqual(
    await roundTripValues('money', [123456.5, 0, -200]),
    [123456.5, 0, -200],
  );
});

test('the writer makes sheet names valid and unique', async () => {
  const sheet = {
    name: 'Sales: 2026/27',
    columns: [{title: 'A', type: 'text', value: String}],
    rows: [],
  };
  const {bytes} = await writeWorkbook('test', sheet, sheet);
  const sheets = await readWorkbook(Buffer.from(bytes));
  assert.deepEqual(
    sheets.map(entry => entry.sheet),
    ['Sales  2026 27', 'Sales  2026 27 2'],
  );
});

test('the reader retains the zeros that a number format displays', async () => {
  const workbook = await buildTestWorkbook([[{value: 120, format: '000000'}]]);
  assert.deepEqual(await readCells(workbook), [
    [{type: 'number', value: 120, text: '000120'}],
  ]);
});

test('the reader returns an error for a failed or unevaluated formula', async () => {
  const workbook = await buildWorkbookWithCells(
    '<c r="A1" t="e"><v>#REF!</v></c><c r="B1"><f>1+1</f></c>',
  );
  assert.deepEqual(await readCells(workbook), [['#REF!', '#N/A']]);
});

test('the reader joins rich text runs', async () => {
  const workbook = await buildWorkbookWithCells(
    '<c t="inlineStr"><is><r><t>Nut &amp; </t></r><r><t>bolt</t></r></is></c>',
  );
  assert.deepEqual(await readCells(workbook), [['Nut & bolt']]);
});

test('the reader repeats a vertically merged cell', async () => {
  const workbook = await buildTestWorkbook([
    ['A1', {value: 'ambika', rowSpan: 2}],
    ['A2', null],
    ['A3', null],
  ]);
  assert.deepEqual(await readCells(workbook), [
    ['A1', 'ambika'],
    ['A2', 'ambika'],
    ['A3'],
  ]);
});

test('the reader applies the 1904 date system', async () => {
  const workbook = await buildTestWorkbook([[new Date('2022-04-02')]]);
  const [[cell]] = await readCells(
    replaceXml(
      workbook,
      'xl/workbook.xml',
      /<sheets>/,
      '<workbookPr date1904="true"/><sheets>',
    ),
  );
  assert.equal(cell.value, '2026-04-03');
});

test('the reader refuses a workbook that declares a huge unpacked size', async () => {
  const workbook = setDeclaredSize(await buildWorkbookWithCells(''), 2 ** 31);
  await assert.rejects(readCells(workbook), {
    code: 'import_unpacks_too_large',
    status: 413,
  });
});

test('the reader refuses a workbook that understates its unpacked size', async () => {
  const workbook = setDeclaredSize(
    await buildWorkbookWithCells(' '.repeat(500_000)),
    1000,
  );
  await assert.rejects(readCells(workbook), {code: 'import_unreadable'});
});
