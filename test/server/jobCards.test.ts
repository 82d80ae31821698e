import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildJobCardInput,
  createComplaintAt,
  listTimelineStatuses,
} from '../support/complaints';
import {countConcurrentOutcomes} from '../support/partnerRecords';
import {createTestWarranty} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const station = await server.createUser('ss');
const customer = await server.createUser('customer');
const staff = {ho, station};

const LINE = {description: 'Impeller', qty: 2, rate: 500};

async function createCoveredInput() {
  const {serial} = await server.createPump();
  await createTestWarranty(customer, serial, {purchaseDate: server.today()});
  return {serial};
}

async function postJobCard(overrides: object) {
  const {id} = await createComplaintAt(server, 'accepted', staff);
  return station.post(
    '/job-cards',
    buildJobCardInput({complaintId: id, ...overrides}),
  );
}

function postDecision(
  jobCard: any,
  decision: string,
  body: object = {remark: 'Checked'},
) {
  return ho.post(`/job-cards/${jobCard.id}/${decision}`, {
    revision: jobCard.revision,
    ...body,
  });
}

test('the total is 2 × 500 + 300, whatever total the client sends', async () => {
  assert.equal((await ok(postJobCard({total: 1}))).total, 1300);
});

test('under cover, lines default to free and head office pays', async () => {
  const {jobCard} = await createComplaintAt(server, 'inspected', {
    ...staff,
    input: await createCoveredInput(),
    jobCard: {lines: [LINE]},
  });
  assert.deepEqual([jobCard.total, jobCard.payer], [300, 'ho']);
});

test('without cover, lines default to chargeable and the customer pays', async () => {
  const jobCard = await ok(postJobCard({lines: [LINE]}));
  assert.deepEqual([jobCard.total, jobCard.payer], [1300, 'customer']);
});

test('an unknown part is an error on its line', async () => {
  const lines = [LINE, {...LINE, partId: randomUUID()}];
  const {fields} = await refused(postJobCard({lines}), 422, 'job_part_unknown');
  assert.deepEqual(Object.keys(fields), ['lines.1.partId']);
});

test('invalid numbers are errors on their fields', async () => {
  const input = {lines: [{...LINE, qty: 0, rate: 1.005}], labour: -1};
  const {fields} = await refused(postJobCard(input), 400, 'invalid_input');
  assert.deepEqual(Object.keys(fields), [
    'lines.0.qty',
    'lines.0.rate',
    'labour',
  ]);
});

test('a total above the maximum amount gets 422', async () => {
  const lines = [{...LINE, qty: 9999, rate: 9_999_999}];
  await refused(postJobCard({lines}), 422, 'job_total_too_large');
});

test('a job card needs an accepted complaint', async () => {
  const {id} = await createComplaintAt(server, 'assigned', staff);
  await refused(
    station.post('/job-cards', buildJobCardInput({complaintId: id})),
    422,
    'accept_first',
  );
});

test('saving again replaces the lines', async () => {
  const {id} = await ok(postJobCard({}));
  const lines = [{...LINE, description: 'Seal'}];
  const jobCard = await ok(
    station.put(`/job-cards/${id}`, buildJobCardInput({lines})),
  );
  assert.deepEqual(
    jobCard.lines.map((line: any) => line.description),
    ['Seal'],
  );
});

test('saving again records no second inspection', async () => {
  const {id, complaintId} = await ok(postJobCard({}));
  await ok(station.put(`/job-cards/${id}`, buildJobCardInput()));
  assert.deepEqual(await listTimelineStatuses(ho, complaintId), [
    'open',
    'assigned',
    'accepted',
    'inspected',
  ]);
});

for (const status of ['estimate_pending', 'in_repair', 'closed'] as const) {
  test(`a job card is frozen in status ${status}`, async () => {
    const {jobCard} = await createComplaintAt(server, status, staff);
    await refused(
      station.put(`/job-cards/${jobCard.id}`, buildJobCardInput()),
      422,
      'job_card_frozen',
    );
  });
}

test('a draft cannot be approved', async () => {
  const jobCard = await ok(postJobCard({}));
  await refused(postDecision(jobCard, 'approve'), 422, 'not_awaiting_decision');
});

test('a rejection requires a remark', async () => {
  const {jobCard} = await createComplaintAt(server, 'estimate_pending', staff);
  const {fields} = await refused(
    postDecision(jobCard, 'reject', {remark: ' '}),
    400,
    'invalid_input',
  );
  assert.equal(fields.remark.code, 'required');
});

test('a rejection records estimate_rejected and returns to inspected', async () => {
  const {id, jobCard} = await createComplaintAt(
    server,
    'estimate_pending',
    staff,
  );
  await ok(postDecision(jobCard, 'reject'));
  assert.equal((await ok(ho.get(`/complaints/${id}`))).status, 'inspected');
  assert.deepEqual((await listTimelineStatuses(ho, id)).slice(-2), [
    'estimate_rejected',
    'inspected',
  ]);
});

test('a decision on a superseded revision gets 422', async () => {
  const {jobCard} = await createComplaintAt(server, 'estimate_pending', staff);
  await ok(postDecision(jobCard, 'reject'));
  await ok(
    station.put(`/job-cards/${jobCard.id}`, buildJobCardInput({labour: 9000})),
  );
  await ok(station.post(`/job-cards/${jobCard.id}/submit`));
  await refused(postDecision(jobCard, 'approve'), 422, 'stale_revision');
});

test('of concurrent decisions, one succeeds', async () => {
  const {jobCard} = await createComplaintAt(server, 'estimate_pending', staff);
  const outcomes = await countConcurrentOutcomes(index =>
    postDecision(jobCard, index % 2 ? 'approve' : 'reject'),
  );
  assert.deepEqual(outcomes, {ok: 1, not_awaiting_decision: 19});
});

test('the payer chosen at approval is billed', async () => {
  const {jobCard} = await createComplaintAt(server, 'estimate_pending', {
    ...staff,
    input: await createCoveredInput(),
  });
  await ok(postDecision(jobCard, 'approve', {payer: 'customer'}));
  const invoice = await ok(station.post('/invoices', {jobCardId: jobCard.id}));
  assert.deepEqual(
    [invoice.payer, invoice.buyer.name],
    ['customer', customer.name],
  );
});
