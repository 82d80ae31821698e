import {MAX_RUPEES} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildGstin,
  buildJobCardInput,
  createComplaintAt,
} from '../support/complaints';
import {createTestAmcPlan, createTestContract} from '../support/partnerRecords';
import {NEWS_INPUT} from '../support/routes/ownerRecords';
import {START_TIME, startTestServer} from '../support/testServer';

// pg applies PGOPTIONS to every session, as on a database server configured for India.
process.env.PGOPTIONS = '-c TimeZone=Asia/Kolkata';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const station = await server.createUser('ss', {gstin: buildGstin('24')});

test('a job card whose valid lines overflow the total is rejected', async () => {
  const {id} = await createComplaintAt(server, 'accepted', {ho, station});
  const line = {description: 'Motor', qty: 9999, rate: MAX_RUPEES};
  const input = buildJobCardInput({
    complaintId: id,
    lines: Array(50).fill(line),
  });
  await refused(station.post('/job-cards', input), 422, 'job_total_too_large');
});

test('the largest estimate is invoiced exactly at the highest GST rate', async () => {
  await ok(ho.patch('/admin/settings', {gstRate: 100}));
  const {invoice} = await createComplaintAt(server, 'closed', {
    ho,
    station,
    jobCard: {lines: [], labour: MAX_RUPEES},
  });
  assert.deepEqual(
    [invoice.cgst, invoice.sgst, invoice.total],
    [5_000_000, 5_000_000, 19_999_999.99],
  );
});

test('the largest quantity of the most expensive part has an exact total', async () => {
  const part = await server.createPart({price: MAX_RUPEES});
  const order = await ok(
    station.post('/spare-orders', {lines: [{partId: part.id, qty: 9999}]}),
  );
  assert.equal(order.total, 99_989_999_900.01);
});

test('the longest and most expensive plan gives an exact contract', async () => {
  const plan = await createTestAmcPlan(ho, {
    months: 120,
    price: MAX_RUPEES,
    payoutPct: 99.99,
  });
  const {endDate, payout} = await createTestContract(server, station, plan.id);
  assert.deepEqual([endDate, payout.amount], ['2037-03-01', 9_998_999.99]);
});

test('a timestamp whose historical UTC offset has seconds is read back', async () => {
  const publishedAt = '1900-01-01T00:00:00.000Z';
  const post = await ok(ho.post('/news', {...NEWS_INPUT, publishedAt}));
  assert.equal(post.publishedAt, publishedAt);
});

test('a replacement whose expired AMC overlaps the moved AMC is rejected', async context => {
  context.after(() => server.setTime(START_TIME));
  const yearPlan = await createTestAmcPlan(ho);
  const monthPlan = await createTestAmcPlan(ho, {months: 1});
  const {serial} = await createTestContract(server, station, yearPlan.id);
  const expired = await createTestContract(server, station, monthPlan.id);
  server.setTime('2027-06-01T06:30:00.000Z');
  const input = {newSerial: expired.serial, reason: 'Burnt motor'};
  await refused(
    ho.post(`/serials/${serial}/replace`, input),
    422,
    'no_longer_in_stock',
  );
});
