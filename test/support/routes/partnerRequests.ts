import {uniqueId} from 'lodash-es';
import {ok} from '../caller';
import {
  adjustPoints,
  buildContractInput,
  createTestAmcPlan,
  createTestContract,
} from '../partnerRecords';
import {buildSchemeInput} from './ownerRecords';
import {buildIdRequest, type RequestBuilders} from './routeRequest';
import type {Scenario} from './scenario';

const PLAN_INPUT = {
  name: 'Two years',
  months: 24,
  price: 3500,
  payoutPct: 12.5,
};

function buildRuleInput() {
  const modelCategory = uniqueId('Category ');
  return {event: 'sale', role: 'dealer', modelCategory, points: 10};
}

function createContract({server, owners, records}: Scenario) {
  return createTestContract(server, owners.dealer, records.plan.id);
}

async function buildRedemptionDecision({owners: {ho, dealer}}: Scenario) {
  await adjustPoints(ho, dealer, 1);
  const redemption = await ok(dealer.post('/redemptions', {points: 1}));
  return buildIdRequest(redemption, {remark: 'Credit note 12'});
}

export const partnerRequests: RequestBuilders = {
  'GET /amc-plans/:id': ({records}) => buildIdRequest(records.plan),
  'POST /amc-plans': () => ({body: PLAN_INPUT}),
  'PATCH /amc-plans/:id': async ({owners}) =>
    buildIdRequest(await createTestAmcPlan(owners.ho), PLAN_INPUT),
  "GET /amc-contracts/:id (dealer's)": ({records}) =>
    buildIdRequest(records.dealerContract),
  "GET /amc-contracts/:id (station's)": ({records}) =>
    buildIdRequest(records.stationContract),
  'POST /amc-contracts': async ({server, records}) => {
    const {serial} = await server.createPump({modelId: records.model.id});
    const startDate = server.today();
    return {body: buildContractInput(serial, records.plan.id, {startDate})};
  },
  'POST /amc-contracts/:id/cancel': async scenario =>
    buildIdRequest(await createContract(scenario), {reason: 'Cheque returned'}),

  "GET /payouts (dealer's)": ({owners}) => ({
    query: {partnerId: owners.dealer.id},
  }),
  "GET /payouts/totals (station's)": ({owners}) => ({
    query: {partnerId: owners.ss.id},
  }),
  'POST /payouts/pay': async scenario => {
    const {payout} = await createContract(scenario);
    return {body: {ids: [payout.id], reference: 'UTR2', paidOn: '2027-03-01'}};
  },

  "GET /rewards (dealer's)": ({owners}) => ({
    query: {userId: owners.dealer.id},
  }),
  "GET /rewards/summary (mechanic's)": ({owners}) => ({
    query: {userId: owners.mechanic.id},
  }),
  'POST /rewards/adjustments': ({owners}) => ({
    body: {userId: owners.mechanic.id, points: 5, note: 'Training day'},
  }),
  'POST /redemptions': async ({owners, strangers}) => {
    await adjustPoints(owners.ho, strangers.dealer, 1);
    await adjustPoints(owners.ho, strangers.mechanic, 1);
    return {body: {points: 1, note: 'As a credit note'}};
  },
  'POST /redemptions/:id/settle': buildRedemptionDecision,
  'POST /redemptions/:id/decline': buildRedemptionDecision,

  'GET /reward-rules/:id': ({records}) => buildIdRequest(records.rule),
  'POST /reward-rules': () => ({body: buildRuleInput()}),
  'PATCH /reward-rules/:id': ({records}) =>
    buildIdRequest(records.rule, buildRuleInput()),
  'GET /reward-schemes/:id': ({records}) => buildIdRequest(records.scheme),
  'POST /reward-schemes': () => ({body: buildSchemeInput(uniqueId('Scheme '))}),
  'PATCH /reward-schemes/:id': ({records}) =>
    buildIdRequest(records.scheme, buildSchemeInput(uniqueId('Scheme '))),
};
