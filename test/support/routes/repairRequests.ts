import {ok} from '../caller';
import {
  buildComplaintInput,
  buildJobCardInput,
  createComplaintAt,
} from '../complaints';
import {START_TIME} from '../testServer';
import {buildIdRequest, type RequestBuilders} from './routeRequest';
import type {Scenario} from './scenario';

const remark = 'Checked against the photos';
const DECISION = {revision: 1, remark};
const DISPATCH = {docketNo: 'LR-2041'};

function createComplaint(
  {server, owners, records}: Scenario,
  status: Parameters<typeof createComplaintAt>[1],
) {
  return createComplaintAt(server, status, {
    ho: owners.ho,
    station: owners.ss,
    raiser: owners.customer,
    input: {serial: records.serial},
  });
}

async function createDraftInvoice(scenario: Scenario) {
  const {jobCard} = await createComplaint(scenario, 'in_repair');
  return ok(scenario.owners.ss.post('/invoices', {jobCardId: jobCard.id}));
}

function buildJobCardBody({records}: Scenario) {
  const partId = records.part.id;
  return buildJobCardInput({
    lines: [{partId, description: 'Bush', qty: 2, rate: 500, chargeable: true}],
    photoUrls: [records.jobPhoto.url],
  });
}

async function buildEstimateDecision(scenario: Scenario) {
  const {jobCard} = await createComplaint(scenario, 'estimate_pending');
  return buildIdRequest(jobCard, DECISION);
}

async function buildInvoiceDecision(scenario: Scenario) {
  const {invoice} = await createComplaint(scenario, 'invoice_pending');
  return buildIdRequest(invoice, DECISION);
}

function buildSpareOrderBody({records}: Scenario) {
  return {
    lines: [{partId: records.part.id, qty: 2}],
    complaintId: records.assignedComplaint.id,
  };
}

/** Creates an order, to which head office then applies each of `actions`. */
async function createSpareOrder(scenario: Scenario, actions: string[] = []) {
  const {ss, ho} = scenario.owners;
  const order = await ok(
    ss.post('/spare-orders', buildSpareOrderBody(scenario)),
  );
  for (const action of actions) {
    await ok(ho.post(`/spare-orders/${order.id}/${action}`, DISPATCH));
  }
  return order;
}

function buildComplaintRequest({records}: Scenario) {
  return buildIdRequest(records.complaint);
}

export const repairRequests: RequestBuilders = {
  'GET /complaints/:id': buildComplaintRequest,
  'GET /complaints/:id/review': buildComplaintRequest,
  'GET /complaints/:id/stations': buildComplaintRequest,
  'POST /complaints': ({records}) => ({
    body: buildComplaintInput(records.serial, {raisedAt: START_TIME}),
  }),
  "POST /complaints (customer's photo)": ({records}) => ({
    body: buildComplaintInput(records.serial, {
      photoUrls: [records.faultPhoto.url],
    }),
  }),
  'POST /complaints/:id/assign': async scenario =>
    buildIdRequest(await createComplaint(scenario, 'open'), {
      ssId: scenario.owners.ss.id,
    }),
  'POST /complaints/:id/accept': async scenario =>
    buildIdRequest(await createComplaint(scenario, 'assigned')),
  'POST /complaints/:id/cancel': async scenario =>
    buildIdRequest(await createComplaint(scenario, 'open')),
  'POST /complaints/:id/rate': ({records}) =>
    buildIdRequest(records.complaint, {rating: 5}),
  'GET /approvals/complaints': () => ({query: {queue: 'assign'}}),

  'GET /job-cards/:id': ({records}) =>
    buildIdRequest(records.complaint.jobCard),
  'POST /job-cards': async scenario => {
    const {id} = await createComplaint(scenario, 'accepted');
    return {body: {complaintId: id, ...buildJobCardBody(scenario)}};
  },
  'PUT /job-cards/:id': async scenario => {
    const {jobCard} = await createComplaint(scenario, 'inspected');
    return buildIdRequest(jobCard, buildJobCardBody(scenario));
  },
  'POST /job-cards/:id/submit': async scenario => {
    const {jobCard} = await createComplaint(scenario, 'inspected');
    return buildIdRequest(jobCard);
  },
  'POST /job-cards/:id/approve': buildEstimateDecision,
  'POST /job-cards/:id/reject': buildEstimateDecision,

  'GET /invoices/:id': ({records}) => buildIdRequest(records.complaint.invoice),
  'POST /invoices': async scenario => {
    const {jobCard} = await createComplaint(scenario, 'in_repair');
    return {body: {jobCardId: jobCard.id, amount: 1200}};
  },
  'PATCH /invoices/:id': async scenario =>
    buildIdRequest(await createDraftInvoice(scenario), {amount: 1200}),
  'POST /invoices/:id/submit': async scenario =>
    buildIdRequest(await createDraftInvoice(scenario)),
  'POST /invoices/:id/approve': buildInvoiceDecision,
  'POST /invoices/:id/reject': buildInvoiceDecision,

  'GET /statements/:month': ({owners}) => ({
    params: {month: '2027-03'},
    query: {ssId: owners.ss.id},
  }),
  'GET /statements/:month/stations': () => ({params: {month: '2027-03'}}),
  'POST /statements/pay': async scenario => {
    const {invoice} = await createComplaint(scenario, 'closed');
    return {body: {ids: [invoice.id], reference: 'UTR1', paidOn: '2027-03-01'}};
  },

  'GET /spare-orders/:id': ({records}) => buildIdRequest(records.spareOrder),
  'POST /spare-orders': scenario => ({body: buildSpareOrderBody(scenario)}),
  'POST /spare-orders/:id/approve': async scenario =>
    buildIdRequest(await createSpareOrder(scenario), {remark}),
  'POST /spare-orders/:id/reject': async scenario =>
    buildIdRequest(await createSpareOrder(scenario), {remark}),
  'POST /spare-orders/:id/dispatch': async scenario =>
    buildIdRequest(await createSpareOrder(scenario, ['approve']), DISPATCH),
  'POST /spare-orders/:id/receive': async scenario =>
    buildIdRequest(await createSpareOrder(scenario, ['approve', 'dispatch'])),
};
