import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  createRegisteredPump,
  createTestAmc,
  listSerials,
  toOwnerInput,
} from '../support/pumpRecords';
import {ACCESS_TABLE, type AccessRow} from '../support/routes/accessTable';
import {
  buildUrl,
  type Caller,
  type RouteRequest,
} from '../support/routes/routeRequest';
import {startScenario} from '../support/routes/scenario';
import {buildValidRequest} from '../support/routes/validRequests';

const scenario = await startScenario();
const {server, routes, owners, strangers, records} = scenario;
after(server.stop);
const {customer, dealer, mechanic, ss: station, ho} = owners;
const {serial, complaint, warranty} = records;

const PERSONAL_DETAILS: string[] = [
  customer.id,
  customer.mobile,
  warranty.location,
  records.billPhoto.id,
  records.faultPhoto.id,
  records.jobPhoto.id,
  records.assignedComplaint.id,
  complaint.id,
  complaint.number,
  complaint.description,
  complaint.jobCard.id,
  complaint.jobCard.notes,
  complaint.invoice.id,
  complaint.invoice.number,
];
const SALE_DETAILS: string[] = [records.sale.id, records.sale.invoiceNo];
const PARTNER_RECORDS: string[] = [
  ...[dealer, mechanic, station].flatMap(user => [user.id, user.mobile]),
  records.stockPump.serial,
  records.stationContract.id,
  records.stationContract.payout.id,
  records.dealerContract.payout.id,
  records.spareOrder.id,
  records.dealerEntry.id,
  records.mechanicEntry.id,
  records.redemption.id,
];
/** Any user gets these by looking up `serial`, and must not get them from a list. */
const LOOKUP_DETAILS: string[] = [
  serial,
  customer.name,
  warranty.id,
  records.dealerContract.id,
];

/** Values that match the owners' records, for each query parameter that is not an enum. */
const FILTER_VALUES: Record<string, unknown[]> = {
  q: [
    ...[customer, dealer, station].flatMap(user => [user.name, user.mobile]),
    customer.mobile.slice(-4),
    serial,
    records.sale.invoiceNo,
    records.spareOrder.number,
    complaint.number,
    complaint.invoice.number,
  ],
  page: [1],
  size: [200],
  from: ['2020-01-01'],
  to: ['2030-01-01'],
  month: ['2027-03'],
  mfgMonth: ['2020-01'],
  hp: [records.model.hp],
  phase: [records.model.phase],
  stage: [records.model.stage],
  serial: [serial],
  scheme: [records.scheme.name],
  branchId: [customer.branchId],
  modelId: [records.model.id],
  firstForModelId: [records.model.id],
  partId: [records.part.id],
  planId: [records.plan.id],
  complaintId: [complaint.id],
  dealerId: [dealer.id],
  ssId: [station.id],
  sellerId: [dealer.id, station.id],
  partnerId: [dealer.id, station.id],
  userId: [dealer.id, mechanic.id],
  active: [true],
  all: [true],
  overdue: [true],
  waiting: [true],
};

const PRIVATE_READ_ROWS = ACCESS_TABLE.filter(
  ({method, statuses}) => method === 'GET' && statuses.includes(401),
);

function listFilters({method, path}: AccessRow) {
  const {querySchemas} = routes.get(`${method} ${path}`)!;
  return Object.entries(querySchemas).flatMap(([name, schema]) => {
    const values: unknown[] = schema.enum ?? FILTER_VALUES[name];
    assert.ok(values, `FILTER_VALUES lacks "${name}", which ${path} accepts`);
    return values.map(value => ({[name]: value}));
  });
}

/** Reads each GET route as `viewer`: unfiltered and, if that returns JSON, with each filter value. */
async function readAllRoutes(viewer: Caller) {
  const responses: {url: string; text: string}[] = [];
  async function readRoute(row: AccessRow, request: RouteRequest) {
    const url = buildUrl(row.path, request);
    const response = await viewer.get(url);
    responses.push({url, text: JSON.stringify(response.body)});
    return response;
  }

  for (const row of PRIVATE_READ_ROWS) {
    const request = await buildValidRequest(scenario, row);
    const {status, body} = await readRoute(row, request);
    if (status === 200 && !Buffer.isBuffer(body)) {
      await Promise.all(
        listFilters(row).map(filter =>
          readRoute(row, {...request, query: {...request.query, ...filter}}),
        ),
      );
    }
  }
  return responses;
}

function findLeaks(
  responses: {url: string; text: string}[],
  secrets: string[],
) {
  return responses.flatMap(({url, text}) =>
    secrets
      .filter(secret => text.includes(secret))
      .map(secret => ({url, secret})),
  );
}

test('the leak detector finds every secret in the responses to its owners', async () => {
  const responses = (
    await Promise.all([dealer, mechanic, station].map(readAllRoutes))
  ).flat();
  const secrets = [
    PERSONAL_DETAILS,
    SALE_DETAILS,
    PARTNER_RECORDS,
    LOOKUP_DETAILS,
  ].flat();
  assert.deepEqual(
    secrets.filter(secret => findLeaks(responses, [secret]).length === 0),
    [],
  );
});

for (const role of ['customer', 'dealer', 'mechanic', 'ss'] as const) {
  test(`no route, filter or search gives another ${role} the owners' records`, async () => {
    const responses = await readAllRoutes(strangers[role]);
    const lists = responses.filter(
      ({url}) => !url.startsWith(`/serials/${serial}?`),
    );
    const secrets = [PERSONAL_DETAILS, SALE_DETAILS, PARTNER_RECORDS].flat();
    assert.deepEqual(findLeaks(responses, secrets), []);
    assert.deepEqual(findLeaks(lists, LOOKUP_DETAILS), []);
  });
}

test("no route gives the mechanic who helped with a sale the buyer's details", async () => {
  assert.deepEqual(
    findLeaks(await readAllRoutes(mechanic), PERSONAL_DETAILS),
    [],
  );
});

test('a sale is not found by a mobile that is masked for the viewer', async () => {
  assert.deepEqual(await listSerials(mechanic, `/sales?q=${serial}`), [serial]);
  assert.deepEqual(
    await listSerials(mechanic, `/sales?q=${customer.mobile}`),
    [],
  );
});

test("a returned pump's next dealer gets nothing of its former owner", async () => {
  const former = await createRegisteredPump(server);
  const contract = await createTestAmc(
    ho,
    former.dealer,
    former.serial,
    former.customer,
  );
  const nextDealer = await server.createUser('dealer');
  const reason = 'Returned';
  await ok(ho.post(`/sales/${former.sale.id}/reverse`, {reason}));
  await ok(
    ho.post('/serials/dispatch', {
      serials: [former.serial],
      dealerId: nextDealer.id,
      reason,
    }),
  );

  const {id, name, mobile} = former.customer;
  assert.deepEqual(
    findLeaks(await readAllRoutes(nextDealer), [id, name, mobile]),
    [],
  );
  for (const path of [
    `/amc-contracts/${contract.id}`,
    `/warranties/${former.warranty.id}`,
  ]) {
    await refused(nextDealer.get(`${path}/certificate`), 403, 'not_allowed');
  }
});

test('after a warranty transfer', async context => {
  const newOwner = await server.createUser('customer', {name: 'Sample Buyer'});
  const {location} = await ok(
    ho.post(`/warranties/${warranty.id}/transfer`, {
      ...toOwnerInput(newOwner),
      location: 'Plot 7, Jetpur',
      reason: `Sold on by ${customer.name}`,
    }),
  );

  await context.test(
    "no route gives the new owner the former owner's details",
    async () => {
      const secrets = [...PERSONAL_DETAILS, ...SALE_DETAILS, customer.name];
      assert.deepEqual(findLeaks(await readAllRoutes(newOwner), secrets), []);
    },
  );

  await context.test(
    "no route gives the former owner the new owner's details",
    async () => {
      const secrets = [newOwner.id, newOwner.mobile, location];
      assert.deepEqual(findLeaks(await readAllRoutes(customer), secrets), []);
    },
  );

  await context.test(
    "the new owner's search does not match the first buyer",
    async () => {
      assert.deepEqual(await listSerials(newOwner, `/serials?q=${serial}`), [
        serial,
      ]);
      for (const search of [customer.mobile, customer.name]) {
        assert.deepEqual(
          await listSerials(newOwner, `/serials?q=${search}`),
          [],
        );
      }
    },
  );
});
