import {ERRORS, IMPORT_KINDS} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {auditEntries} from '../../server/src/features/audit/audit.tables';
import {
  catalogState,
  models,
  parts,
} from '../../server/src/features/catalog/catalog.tables';
import {ok, refused} from '../support/caller';
import {
  buildTestWorkbook,
  listErrorLocations,
  postImport,
  readTestWorkbook,
} from '../support/imports';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const {db} = server;
const ho = await server.createUser('ho');
const v4 = await server.createModel({code: 'V4'});
const v6 = await server.createModel({code: 'V6'});

const MODEL_HEADER = 'code,name,hp,stage,phase,category';
const PART_HEADER = 'code,name,price,model_codes,active,hsn';

const countParts = (code: string) => db.$count(parts, eq(parts.code, code));

async function findModel(code: string) {
  const [model] = await db.select().from(models).where(eq(models.code, code));
  return model;
}

async function findPart(code: string) {
  const [{id}] = await db.select().from(parts).where(eq(parts.code, code));
  const {price, modelIds, active, hsn} = await ok(ho.get(`/parts/${id}`));
  return {price, modelIds: modelIds.sort(), active, hsn};
}

test('only head office can import', async () => {
  const dealer = await server.createUser('dealer');
  for (const path of ['parts', 'parts?dryRun=true', 'parts/refused-rows']) {
    await refused(
      postImport(dealer, path, [PART_HEADER, 'A0,Nut,5']),
      403,
      'not_allowed',
    );
  }
});

test('a dry run counts each outcome', async () => {
  await ok(postImport(ho, 'parts', [PART_HEADER, 'A1,Nut,5', 'A2,Bolt,6']));
  const lines = [PART_HEADER, 'A1,Nut,5', 'A2,Bolt,7', 'A3,Seal,8', 'A4,,free'];
  const result = await ok(postImport(ho, 'parts?dryRun=true', lines));
  assert.deepEqual(
    [result.created, result.updated, result.unchanged, result.refused],
    [1, 1, 1, 1],
  );
});

test('a dry run stores nothing', async () => {
  await ok(postImport(ho, 'parts?dryRun=true', [PART_HEADER, 'B1,Nut,5']));
  assert.equal(await countParts('B1'), 0);
});

test('one refused row prevents the whole import', async () => {
  await refused(
    postImport(ho, 'parts', [PART_HEADER, 'C1,Nut,5', 'C2,Bolt,6,V9']),
    422,
    'import_refused',
  );
  assert.equal(await countParts('C1'), 0);
});

test('skipInvalid stores only the valid rows', async () => {
  await ok(
    postImport(ho, 'parts?skipInvalid=true', [
      PART_HEADER,
      'D1,Nut,5',
      'D2,Bolt,6,V9',
    ]),
  );
  assert.deepEqual([await countParts('D1'), await countParts('D2')], [1, 0]);
});

test('a second import writes nothing', async () => {
  const lines = [
    `${MODEL_HEADER},Head`,
    'E1,Openwell,7.5 HP,10,Three phase,Openwell,40 m',
  ];
  const getWriteMarkers = async () => [
    await db.select().from(catalogState),
    await db.$count(auditEntries),
  ];
  await ok(postImport(ho, 'models', lines));
  const expected = await getWriteMarkers();
  await ok(postImport(ho, 'models', lines));
  assert.deepEqual(await getWriteMarkers(), expected);
});

test('an import is recorded in the audit log', async () => {
  await ok(
    ho.upload('/admin/imports/parts', `${PART_HEADER}\nF1,Nut,5`, 'april.csv'),
  );
  const [entry] = await db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.label, 'april.csv'));
  assert.deepEqual(
    [
      entry.subject,
      entry.actorId,
      Object.fromEntries(entry.changes.map(({field, to}) => [field, to])),
    ],
    [
      'import',
      ho.id,
      {kind: 'parts', created: '1', updated: '0', unchanged: '0'},
    ],
  );
});

test("error messages are in the user's language", async () => {
  const user = await server.createUser('ho', {language: 'gu'});
  const {errors} = await ok(
    postImport(user, 'parts?dryRun=true', [PART_HEADER, 'G1,Nut,free']),
  );
  assert.equal(errors[0].message, ERRORS.invalid_number.gu);
});

test('a response lists 1,000 errors and counts every refused row', async () => {
  const rows = Array.from({length: 2500}, (_, index) => `G${index},Nut,free`);
  const result = await ok(
    postImport(ho, 'parts?dryRun=true', [PART_HEADER, ...rows]),
  );
  assert.deepEqual([result.errors.length, result.refused], [1000, 2500]);
});

test("a model's other columns become specs", async () => {
  await ok(
    postImport(ho, 'models', [
      `Sr. No.,${MODEL_HEADER},Head (m),Outlet`,
      '1,H1,V6,5,8,3,Borewell,120,',
    ]),
  );
  assert.deepEqual((await findModel('H1')).specs, {'Head (m)': '120'});
});

test('omitted model columns retain their stored values', async () => {
  const stored = await server.createModel({
    code: 'H2',
    warrantyMonths: 24,
    specs: {Head: '90 m'},
  });
  await ok(
    postImport(ho, 'models', [MODEL_HEADER, 'H2,Renamed,7.5,10,3,Borewell']),
  );
  assert.deepEqual(await findModel('H2'), {...stored, name: 'Renamed'});
});

test('omitted part columns retain their stored values', async () => {
  await ok(
    postImport(ho, 'parts', [PART_HEADER, 'J1,Nut,5,V6|V4,no,84139190']),
  );
  await ok(postImport(ho, 'parts', ['code,name,price', 'J1,Nut,9']));
  assert.deepEqual(await findPart('J1'), {
    price: 9,
    modelIds: [v4.id, v6.id],
    active: false,
    hsn: '84139190',
  });
});

test("model_codes replaces a part's models", async () => {
  await server.createPart({code: 'J2', modelIds: [v4.id]});
  await ok(postImport(ho, 'parts', [PART_HEADER, 'J2,Nut,5,V6']));
  assert.deepEqual((await findPart('J2')).modelIds, [v6.id]);
});

test('a part with the same models in another order is unchanged', async () => {
  await ok(postImport(ho, 'parts', [PART_HEADER, 'J3,Nut,5,V6;V4']));
  assert.equal(
    (await ok(postImport(ho, 'parts', [PART_HEADER, 'J3,Nut,5,V4;V6'])))
      .unchanged,
    1,
  );
});

test('an empty optional cell clears its stored value', async () => {
  await server.createPart({code: 'J4', hsn: '8413'});
  await ok(postImport(ho, 'parts', [PART_HEADER, 'J4,Nut,5,,,']));
  assert.equal((await findPart('J4')).hsn, null);
});

test('each template has the required columns and no rows', async () => {
  for (const kind of IMPORT_KINDS) {
    const template = await ok(ho.get(`/admin/imports/${kind}/template`));
    await refused(postImport(ho, kind, template), 422, 'import_no_rows');
  }
});

test('the refused rows workbook has only those rows, with their reasons', async () => {
  const workbook = await ok(
    postImport(ho, 'parts/refused-rows', [
      'Code,Name,Rate',
      'K1,Nut,5',
      'K2,=Bolt,free',
    ]),
  );
  assert.deepEqual(await readTestWorkbook(workbook), [
    ['Why refused', 'Code', 'Name', 'Rate'],
    [`Rate (C3): ${ERRORS.invalid_number.en}`, 'K2', '=Bolt', 'free'],
  ]);
});

test('a corrected refused rows workbook imports as it is', async () => {
  const lines = [MODEL_HEADER.replaceAll(',', ';'), 'L1;V6;7,5;ten;3;Borewell'];
  const [header, row] = await readTestWorkbook(
    await ok(postImport(ho, 'models/refused-rows', lines)),
  );
  await ok(
    postImport(
      ho,
      'models',
      await buildTestWorkbook([header, row.with(4, 10)]),
    ),
  );
  const {hp, stage, specs} = await findModel('L1');
  assert.deepEqual({hp, stage, specs}, {hp: 7.5, stage: 10, specs: {}});
});

test('an uncorrected refused rows workbook is refused for the same reasons', async () => {
  const original = await buildTestWorkbook([
    ['serial', 'model_code', 'mfg_date'],
    [8.93901e18, 'V6', '3-4-26'],
    [new Date('2026-04-03'), 'V6', '3-4-26'],
    ['M1', 'V6', '3-4-26', 'note'],
  ]);
  const workbook = await ok(postImport(ho, 'serials/refused-rows', original));
  assert.deepEqual(
    listErrorLocations(
      await ok(postImport(ho, 'serials?dryRun=true', workbook)),
    ),
    [
      [2, 'serial', 'import_rounded_number'],
      [3, 'serial', 'import_code_is_date'],
      [4, 'E', 'import_extra_cell'],
    ],
  );
});
