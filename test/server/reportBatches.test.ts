import {buildRecordsLink, formatRowLabel} from '@pumpsetu/domain';
import {pickBy} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok} from '../support/caller';
import {createTestComplaint} from '../support/complaints';
import {createTestSale} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
const dealer = await server.createUser('dealer');

async function createBatch(
  model,
  mfgDate: string,
  soldCount: number,
  complaintCount: number,
) {
  for (let index = 0; index < soldCount; index++) {
    const {serial} = await server.createPump({
      modelId: model.id,
      mfgDate,
      dealerId: dealer.id,
    });
    await createTestSale(dealer, serial);
    if (index < complaintCount) {
      await createTestComplaint(server, ho, {serial});
    }
  }
}

const alpha = await server.createModel({name: 'Alpha'});
await createBatch(alpha, '2023-10-05', 10, 9);
await createBatch(alpha, '2023-11-05', 30, 0);
await createBatch(
  await server.createModel({name: 'Beta'}),
  '2023-10-05',
  40,
  5,
);
await createBatch(
  await server.createModel({name: 'Gamma'}),
  '2023-10-05',
  1,
  1,
);

async function listRates(report: string) {
  const {rows} = await ok(ho.get(`/reports/${report}`));
  return rows.map(row => [
    formatRowLabel(row, 'en'),
    row.values.complaintRate,
    row.rateLevel,
  ]);
}

test('the batch report marks the faulty batch and omits batches under 5 complaints', async () => {
  assert.deepEqual(await listRates('batches'), [
    ['Alpha · Oct 2023', 90, 'high'],
    ['Beta · Oct 2023', 12.5, 'normal'],
  ]);
});

test('a model with one complaint on one pump sold ranks last', async () => {
  assert.deepEqual(await listRates('models'), [
    ['Alpha', 22.5, 'normal'],
    ['Beta', 12.5, 'normal'],
    ['Gamma', 100, 'small_sample'],
  ]);
});

for (const [figure, path, expectedCount] of [
  ['complaintCount', '/complaints', 9],
  ['soldCount', '/sales', 10],
] as const) {
  test(`a batch's ${figure} opens only the records of its model and month`, async () => {
    const {rows, today} = await ok(ho.get('/reports/batches'));
    const {filters} = buildRecordsLink('batches', figure, {
      query: {},
      today,
      row: rows[0],
    });
    const {items} = await ok(
      ho.get(`${path}?${new URLSearchParams(pickBy(filters))}`),
    );
    assert.equal(items.length, expectedCount);
  });
}
