import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {addDemoCatalog} from '../../dev/server/demo/catalog';
import {
  models,
  partFits,
  parts,
} from '../../server/src/features/catalog/catalog.tables';
import {ok, refused} from '../support/caller';
import {createImage} from '../support/images';
import {startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const dealer = await server.createUser('dealer');

async function listCodes(user: TestUser, path: string): Promise<string[]> {
  return (await ok(user.get(path))).items.map(item => item.code);
}

async function buildConditionalHeaders() {
  const {headers} = await dealer.get('/catalog');
  return {'if-none-match': headers.get('etag')};
}

async function uploadPicture(user: TestUser): Promise<string> {
  const png = await createImage().png().toBuffer();
  return (await ok(user.upload('/media', png, 'pump.png'))).url;
}

test('an empty catalog can be downloaded', async () => {
  assert.deepEqual((await ok(dealer.get('/catalog'))).parts.id, []);
});

test('an unchanged catalog responds 304', async () => {
  const response = await dealer.get(
    '/catalog',
    await buildConditionalHeaders(),
  );
  assert.equal(response.status, 304);
});

test('a write that changes no value preserves the ETag', async () => {
  const part = await server.createPart();
  const headers = await buildConditionalHeaders();
  await ok(ho.patch(`/parts/${part.id}`, {price: part.price}));
  assert.equal((await dealer.get('/catalog', headers)).status, 304);
});

test('a price change invalidates the ETag', async () => {
  const part = await server.createPart();
  const headers = await buildConditionalHeaders();
  await ok(ho.patch(`/parts/${part.id}`, {price: '₹1,234.50'}));
  assert.ok(
    (await ok(dealer.get('/catalog', headers))).parts.price.includes(1234.5),
  );
});

test('parts are filtered by the hp, phase and stage of their models', async () => {
  const model = await server.createModel({hp: 1.5, phase: 1, stage: 22});
  const part = await server.createPart({modelIds: [model.id]});
  assert.deepEqual(await listCodes(dealer, '/parts?hp=1.5&phase=1&stage=22'), [
    part.code,
  ]);
});

test('an invalid filter responds 400', async () => {
  await refused(dealer.get('/models?phase=2'), 400, 'invalid_input');
});

test('an unknown model responds 404', async () => {
  await refused(dealer.get(`/models/${randomUUID()}`), 404, 'not_found');
});

test('only head office lists a retired part', async () => {
  const part = await server.createPart({name: 'Obsolete gland'});
  await ok(ho.patch(`/parts/${part.id}`, {active: false}));
  assert.deepEqual(
    await listCodes(dealer, '/parts?q=obsolete&active=false'),
    [],
  );
  assert.deepEqual(await listCodes(ho, '/parts?q=obsolete'), [part.code]);
});

test('a retired part remains readable by id', async () => {
  const part = await server.createPart({active: false});
  assert.equal((await ok(dealer.get(`/parts/${part.id}`))).active, false);
});

test('a dealer cannot edit a part', async () => {
  const part = await server.createPart();
  await refused(
    dealer.patch(`/parts/${part.id}`, {price: 1}),
    403,
    'not_allowed',
  );
});

test('modelIds replaces the fitted models and ignores duplicates', async () => {
  const [oldModel, newModel] = [
    await server.createModel(),
    await server.createModel(),
  ];
  const part = await server.createPart({modelIds: [oldModel.id]});
  await ok(
    ho.patch(`/parts/${part.id}`, {modelIds: [newModel.id, newModel.id]}),
  );
  assert.deepEqual(await listCodes(dealer, `/models?partId=${part.id}`), [
    newModel.code,
  ]);
});

test('an unknown fitted model rolls back the whole edit', async () => {
  const part = await server.createPart();
  await refused(
    ho.patch(`/parts/${part.id}`, {price: 1, modelIds: [randomUUID()]}),
    422,
    'fitted_model_unknown',
  );
  assert.equal((await ok(ho.get(`/parts/${part.id}`))).price, part.price);
});

test('a model edit preserves the omitted fields', async () => {
  const {id} = await server.createModel({
    specs: {Head: '90 m'},
    warrantyMonths: 24,
  });
  const original = await ok(ho.get(`/models/${id}`));
  await ok(ho.patch(`/models/${id}`, {name: 'V6 Sand Guard'}));
  assert.deepEqual(await ok(ho.get(`/models/${id}`)), {
    ...original,
    name: 'V6 Sand Guard',
  });
});

test('specs.warrantyMonths sets the warranty length', async () => {
  const {id} = await server.createModel();
  const model = await ok(
    ho.patch(`/models/${id}`, {specs: {warrantyMonths: 18}}),
  );
  assert.equal(model.warrantyMonths, 18);
});

test("a model's picture is readable by other users", async () => {
  const {id} = await server.createModel();
  const {imageUrl} = await ok(
    ho.patch(`/models/${id}`, {imageUrl: await uploadPicture(ho)}),
  );
  assert.equal((await dealer.get(imageUrl)).status, 200);
});

test("another user's upload is rejected as a picture", async () => {
  const {id} = await server.createModel();
  await refused(
    ho.patch(`/models/${id}`, {imageUrl: await uploadPicture(dealer)}),
    422,
    'unknown_photo',
  );
});

test('with 2,500 models and 12,000 parts', async context => {
  // The demo's codes collide with those of the earlier tests' records.
  for (const table of [partFits, parts, models]) {
    await server.db.delete(table);
  }
  await addDemoCatalog(server.db);

  await context.test('the download is at most 400 KB gzipped', async () => {
    const {headers} = await dealer.get('/catalog', {'accept-encoding': 'gzip'});
    const byteCount = Number(headers.get('content-length'));
    assert.equal(headers.get('content-encoding'), 'gzip');
    assert.ok(
      byteCount > 0 && byteCount <= 400_000,
      `content-length is ${byteCount}`,
    );
  });

  await context.test('search results come in pages of 50', async () => {
    const codes = [
      ...(await listCodes(dealer, '/parts?q=impeller')),
      ...(await listCodes(dealer, '/parts?q=impeller&page=2')),
    ];
    assert.equal(new Set(codes).size, 100);
  });
});
