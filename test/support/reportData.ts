import {eq} from 'drizzle-orm';
import {complaints} from '../../server/src/features/complaints/complaints.tables';
import {ok} from './caller';
import {advanceComplaint, buildGstin, createTestComplaint} from './complaints';
import {createTestAmcPlan, createTestContract} from './partnerRecords';
import {createTestRewardRules, createTestSale} from './pumpRecords';
import type {startTestServer} from './testServer';

/**
 * Creates these records through the API, and leaves the clock at 15 Mar 2027.
 *
 * Pump  Model  Made    Dealer  Sold    Then
 * 1     Alpha  Oct 26  North   10 Jan  registered
 * 2     Alpha  Oct 26  North   10 Jan  registered, replaced
 * 3     Alpha  Nov 26  North   10 Feb
 * 4     Beta   Nov 26  South   10 Feb  registered
 * 5     Beta   Nov 26  South   10 Feb  reversed
 * 6     Beta   Nov 26  South    5 Mar
 *
 * Pump  Raised  Station  Status            Rating  Parts and labour
 * 1     20 Jan  North    closed 24 Jan     5       2 impellers free, 1 bearing at 200, 300
 * 3     12 Feb  South    closed 13 Feb             3 bearings at 200, 300; the customer pays
 * 4     12 Feb  South    assigned
 * 4     13 Feb           open
 * 1     26 Feb  North    closed 1 Mar      2       1 impeller free, 1 impeller at 450, 100.50
 * 6     12 Mar  South    estimate_pending          9 impellers
 * 3     13 Mar           open
 * 3     13 Mar           cancelled
 *
 * An impeller lists at 500 and a bearing at 200. A sale earns 10 points and a
 * warranty 5; North redeems 12 on 5 Mar. Each dealer sells two contracts at
 * 2,000 with a payout of 200, North on 10 Jan and South on 10 Feb. One of each
 * is cancelled on 5 Mar, North's after its payout was paid.
 */
export async function createReportData(
  server: Awaited<ReturnType<typeof startTestServer>>,
) {
  // 00:30 in India is still the previous day in UTC.
  const setDay = (day: string) => server.setTime(`${day}T00:30:00+05:30`);

  async function createBranch(name: string, customerMobile: string) {
    const {id: branchId} = await server.createBranch({name});
    return {
      branchId,
      customerMobile,
      dealer: await server.createUser('dealer', {
        name: `${name} Dealer`,
        branchId,
      }),
      station: await server.createUser('ss', {
        name: `${name} Station`,
        branchId,
        gstin: buildGstin('24'),
      }),
    };
  }

  const ho = await server.createUser('ho');
  const north = await createBranch('North', '9876500001');
  const south = await createBranch('South', '9876500002');
  const alpha = await server.createModel({name: 'Alpha', code: 'A-1'});
  const beta = await server.createModel({name: 'Beta', code: 'B-1'});
  const impeller = await server.createPart({name: 'Impeller', price: 500});
  const bearing = await server.createPart({name: 'Bearing', price: 200});
  const plan = await createTestAmcPlan(ho);
  await createTestRewardRules(ho);
  await ok(
    ho.patch('/admin/settings', {
      companyName: 'Sample Pumps',
      gstin: buildGstin('24'),
    }),
  );

  async function sellPump(
    serial: string,
    model,
    mfgDate: string,
    {dealer, customerMobile},
    overrides = {},
  ) {
    await server.createPump({
      serial,
      modelId: model.id,
      mfgDate,
      dealerId: dealer.id,
    });
    return createTestSale(dealer, serial, {
      saleDate: server.today(),
      customerMobile,
      ...overrides,
    });
  }

  async function raiseComplaint(serial: string, day: string): Promise<string> {
    setDay(day);
    return (await createTestComplaint(server, ho, {serial})).id;
  }

  async function closeComplaint(
    id: string,
    day: string,
    {station},
    jobCard: object,
    rating: number | null,
  ) {
    setDay(day);
    await advanceComplaint(id, 'closed', {ho, station, jobCard});
    await server.db
      .update(complaints)
      .set({rating})
      .where(eq(complaints.id, id));
  }

  function buildLine(part, qty: number, rate: number) {
    return {
      partId: part.id,
      description: part.name,
      qty,
      rate,
      chargeable: rate > 0,
    };
  }

  const withWarranty = {warranty: {location: 'Survey 42, Gondal'}};

  setDay('2027-01-10');
  await sellPump('001', alpha, '2026-10-01', north, withWarranty);
  await sellPump('002', alpha, '2026-10-31', north, withWarranty);
  await server.createPump({serial: '007', modelId: beta.id});
  await ok(
    ho.post('/serials/002/replace', {newSerial: '007', reason: 'Cracked body'}),
  );
  await createTestContract(server, north.dealer, plan.id);
  const paidContract = await createTestContract(server, north.dealer, plan.id);
  await ok(
    ho.post('/payouts/pay', {
      ids: [paidContract.payout.id],
      reference: '000451',
    }),
  );

  await closeComplaint(
    await raiseComplaint('001', '2027-01-20'),
    '2027-01-24',
    north,
    {
      lines: [buildLine(impeller, 2, 0), buildLine(bearing, 1, 200)],
      labour: 300,
    },
    5,
  );

  setDay('2027-02-10');
  await sellPump('003', alpha, '2026-11-01', north, {customerName: '=1+1'});
  await sellPump('004', beta, '2026-11-15', south, withWarranty);
  const reversedSale = await sellPump('005', beta, '2026-11-15', south);
  await ok(
    ho.post(`/sales/${reversedSale.id}/reverse`, {reason: 'Wrong serial'}),
  );
  await createTestContract(server, south.dealer, plan.id);
  const unpaidContract = await createTestContract(
    server,
    south.dealer,
    plan.id,
  );

  await closeComplaint(
    await raiseComplaint('003', '2027-02-12'),
    '2027-02-13',
    south,
    {lines: [buildLine(bearing, 3, 200)]},
    null,
  );
  await advanceComplaint(
    await raiseComplaint('004', '2027-02-12'),
    'assigned',
    {ho, station: south.station},
  );
  await raiseComplaint('004', '2027-02-13');
  await closeComplaint(
    await raiseComplaint('001', '2027-02-26'),
    '2027-03-01',
    north,
    {
      lines: [buildLine(impeller, 1, 0), buildLine(impeller, 1, 450)],
      labour: 100.5,
    },
    2,
  );

  setDay('2027-03-05');
  await sellPump('006', beta, '2026-11-30', south);
  for (const {id} of [paidContract, unpaidContract]) {
    await ok(ho.post(`/amc-contracts/${id}/cancel`, {reason: 'Refunded'}));
  }
  const redemption = await ok(north.dealer.post('/redemptions', {points: 12}));
  await ok(ho.post(`/redemptions/${redemption.id}/settle`));

  await advanceComplaint(
    await raiseComplaint('006', '2027-03-12'),
    'estimate_pending',
    {
      ho,
      station: south.station,
      jobCard: {lines: [buildLine(impeller, 9, 500)]},
    },
  );
  await raiseComplaint('003', '2027-03-13');
  await ok(
    ho.post(`/complaints/${await raiseComplaint('003', '2027-03-13')}/cancel`),
  );

  setDay('2027-03-15');
  return {ho, north, south};
}
