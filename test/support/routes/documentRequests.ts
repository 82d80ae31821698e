import {buildIdRequest, type RequestBuilders} from './routeRequest';

function buildReportRequest() {
  return {
    params: {report: 'warranty-cost'},
    query: {from: '2027-01-01', to: '2027-03-31'},
  };
}

export const documentRequests: RequestBuilders = {
  'GET /invoices/:id/pdf': ({records}) =>
    buildIdRequest(records.complaint.invoice),
  'GET /warranties/:id/certificate': ({records}) =>
    buildIdRequest(records.warranty),
  'GET /amc-contracts/:id/certificate': ({records}) =>
    buildIdRequest(records.dealerContract),
  'POST /admin/labels': ({records}) => ({body: {serials: [records.serial]}}),
  'GET /reports/:report': buildReportRequest,
  'GET /exports/reports/:report': buildReportRequest,
};
