import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {test} from 'node:test';
import sharp from 'sharp';
import {connectClient} from '../../server/src/db/connect';
import {createApiClient, ok} from '../support/caller';
import {
  advanceComplaint,
  buildComplaintInput,
  createComplaintAt,
} from '../support/complaints';
import {
  createTestRewardRules,
  createTestSale,
  createTestWarranty,
} from '../support/pumpRecords';
import {createCluster} from './support/cluster';

/** Creates a sold and registered pump with a closed, invoiced complaint that has a photo. */
async function seedRecords(backend) {
  const ho = await backend.createUser('ho');
  const dealer = await backend.createUser('dealer');
  const customer = await backend.createUser('customer');
  const station = await backend.createUser('ss');
  const {serial} = await backend.createPump({dealerId: dealer.id});
  const jpeg = await sharp({
    create: {width: 640, height: 480, channels: 3, background: 'teal'},
  })
    .jpeg()
    .toBuffer();
  const photo = await ok(customer.upload('/media', jpeg, 'fault.jpg'));
  await createTestRewardRules(ho);
  await createTestSale(dealer, serial, {customerMobile: customer.mobile});
  await createTestWarranty(customer, serial);
  const complaint = await createComplaintAt(backend, 'closed', {
    ho,
    station,
    raiser: customer,
    input: {serial, photoUrls: [photo.url]},
  });
  return {ho, station, serial, photo, complaint};
}

async function readAllTables(databaseUrl) {
  const client = await connectClient(databaseUrl);
  const {rows: tables} = await client.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'drizzle')",
  );
  const rowsByTable = {};
  for (const {name} of tables) {
    const {rows} = await client.query(
      `select table_row::text from ${name} table_row order by 1`,
    );
    rowsByTable[name] = rows;
  }
  await client.end();
  return rowsByTable;
}

test('a database restored from pg_dump', async context => {
  const source = await createCluster(context);
  const sourceServer = await source.startServer();
  const {ho, station, serial, photo, complaint} = await seedRecords(
    await source.openBackend(sourceServer.url),
  );

  const target = await createCluster(context);
  const dump = execFileSync(
    'pg_dump',
    ['--format=custom', source.databaseUrl],
    {maxBuffer: 2 ** 26},
  );
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', '--dbname', target.databaseUrl],
    {input: dump},
  );
  const {url} = await target.startServer();
  const restoredHo = {...ho, ...createApiClient(url, ho.accessToken)};
  const restoredStation = {
    ...station,
    ...createApiClient(url, station.accessToken),
  };

  await context.test('has identical rows in every table', async () => {
    const expected = await readAllTables(source.databaseUrl);
    assert.equal(expected['public.invoices'].length, 1);
    assert.deepEqual(await readAllTables(target.databaseUrl), expected);
  });

  await context.test(
    'serves the same records and photo bytes to an existing session',
    async () => {
      for (const path of [
        `/serials/${serial}/history`,
        `/complaints/${complaint.id}`,
        photo.url,
      ]) {
        assert.deepEqual(
          await ok(restoredHo.get(path)),
          await ok(ho.get(path)),
        );
      }
    },
  );

  await context.test('continues the invoice numbering', async () => {
    const {id} = await ok(
      restoredHo.post('/complaints', buildComplaintInput(serial)),
    );
    await advanceComplaint(id, 'closed', {
      ho: restoredHo,
      station: restoredStation,
    });
    const {invoice} = await ok(restoredHo.get(`/complaints/${id}`));
    assert.match(invoice.number, /\/00002$/);
  });
});
