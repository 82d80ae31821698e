import {ok} from '../caller';
import {
  buildSaleInput,
  buildWarrantyInput,
  createTestSale,
  createTestWarranty,
  toOwnerInput,
} from '../pumpRecords';
import {buildIdRequest, type RequestBuilders} from './routeRequest';
import type {Scenario} from './scenario';

const reason = 'Entered by mistake';

async function createStockSerial(
  {server, owners, records}: Scenario,
  status: 'in_stock' | 'with_dealer' = 'with_dealer',
) {
  const {serial} = await server.createPump({
    modelId: records.model.id,
    dealerId: owners.dealer.id,
    status,
  });
  return serial;
}

async function createSale(scenario: Scenario) {
  const serial = await createStockSerial(scenario);
  return createTestSale(scenario.owners.dealer, serial);
}

async function createWarranty(scenario: Scenario) {
  const serial = await createStockSerial(scenario);
  return createTestWarranty(scenario.owners.customer, serial);
}

function buildSerialRequest({records}: Scenario) {
  return {params: {serial: records.serial}};
}

export const pumpRequests: RequestBuilders = {
  'GET /serials/:serial': buildSerialRequest,
  'GET /serials/:serial/history': buildSerialRequest,
  'GET /serials/:serial/open-complaint': buildSerialRequest,
  'POST /serials/receive': async scenario => ({
    body: {serials: [await createStockSerial(scenario, 'in_stock')]},
  }),
  'POST /serials/dispatch': async ({server, owners}) => {
    const {serial} = await server.createPump();
    return {body: {serials: [serial], dealerId: owners.dealer.id, reason}};
  },
  'POST /serials/:serial/sale': async scenario => {
    const {serial} = await createWarranty(scenario);
    const sellerId = scenario.owners.dealer.id;
    return {params: {serial}, body: buildSaleInput(serial, {sellerId, reason})};
  },
  'POST /serials/:serial/replace': async scenario => {
    const {serial} = await createWarranty(scenario);
    const newSerial = await createStockSerial(scenario);
    return {params: {serial}, body: {newSerial, reason}};
  },

  'POST /sales': async scenario => ({
    body: buildSaleInput(await createStockSerial(scenario)),
  }),
  'POST /sales (with warranty)': async scenario => ({
    body: buildSaleInput(await createStockSerial(scenario), {
      warranty: {location: 'Gondal'},
    }),
  }),
  'PATCH /sales/:id': async scenario =>
    buildIdRequest(await createSale(scenario), {
      saleDate: '2024-03-02',
      reason,
    }),
  'POST /sales/:id/reverse': async scenario =>
    buildIdRequest(await createSale(scenario), {reason}),

  'POST /warranties': async scenario => ({
    body: buildWarrantyInput(
      await createStockSerial(scenario),
      toOwnerInput(scenario.owners.customer),
    ),
  }),
  'PATCH /warranties/:id': async scenario =>
    buildIdRequest(await createWarranty(scenario), {
      startDate: '2024-03-02',
      endDate: '2026-03-02',
      reason,
    }),
  'POST /warranties/:id/void': async scenario =>
    buildIdRequest(await createWarranty(scenario), {reason}),
  'POST /warranties/:id/transfer': async scenario =>
    buildIdRequest(await createWarranty(scenario), {
      customerName: 'Sample Buyer',
      customerMobile: '9000000003',
      location: 'Jetpur',
      reason,
    }),

  'POST /flags/:id/clear': async ({server, owners}) => {
    const {serial} = await server.createPump();
    await createTestSale(owners.dealer, serial);
    const {items} = await ok(owners.ho.get(`/flags?q=${serial}`));
    return buildIdRequest(items[0], {note: 'Bill checked'});
  },
};
