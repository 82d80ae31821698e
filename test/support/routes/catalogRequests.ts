import {uniqueId} from 'lodash-es';
import {NEWS_INPUT, PHOTO_BYTES} from './ownerRecords';
import {buildIdRequest, type RequestBuilders} from './routeRequest';

const IMPORT_PARAMS = {kind: 'parts'};

function buildImportRequest() {
  return {
    params: IMPORT_PARAMS,
    file: `code,name,price\n${uniqueId('BSH-')},Bush,120`,
  };
}

export const catalogRequests: RequestBuilders = {
  'GET /models/:id': ({records}) => buildIdRequest(records.model),
  'PATCH /models/:id': async ({server}) =>
    buildIdRequest(await server.createModel(), {
      name: 'V4 Borewell',
      hp: 1.5,
      stage: 12,
      phase: 1,
      category: 'Borewell',
      warrantyMonths: 24,
      specs: {Head: '60 m'},
    }),
  'GET /parts/:id': ({records}) => buildIdRequest(records.part),
  'PATCH /parts/:id': async ({server, records}) =>
    buildIdRequest(await server.createPart(), {
      name: 'Bush',
      price: 120,
      modelIds: [records.model.id],
    }),

  'POST /admin/imports/:kind': buildImportRequest,
  'POST /admin/imports/:kind/refused-rows': buildImportRequest,
  'GET /admin/imports/:kind/template': () => ({params: IMPORT_PARAMS}),
  'GET /admin/imports/:kind/progress': () => ({params: IMPORT_PARAMS}),

  'GET /news/:id (for dealers)': ({records}) => buildIdRequest(records.post),
  'POST /news': () => ({body: NEWS_INPUT}),
  'PATCH /news/:id': ({records}) => buildIdRequest(records.post, NEWS_INPUT),

  'POST /media': () => ({file: PHOTO_BYTES}),
  'GET /media/:id (bill)': ({records}) => buildIdRequest(records.billPhoto),
  'GET /media/:id (fault)': ({records}) => buildIdRequest(records.faultPhoto),
  'GET /media/:id (job card)': ({records}) => buildIdRequest(records.jobPhoto),
  'GET /media/:id (thumbnail)': ({records}) => ({
    params: {id: records.faultPhoto.id},
    query: {size: 'thumbnail'},
  }),
  'GET /media/:id (unattached)': async ({owners}) => {
    const {body} = await owners.customer.upload('/media', PHOTO_BYTES, 'a.jpg');
    return buildIdRequest(body);
  },
};
