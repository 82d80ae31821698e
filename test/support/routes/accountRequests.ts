import {uniqueId} from 'lodash-es';
import {once} from 'node:events';
import {passwordFailures} from '../../../server/src/features/auth/auth.tables';
import {users} from '../../../server/src/features/users/users.tables';
import {ok} from '../caller';
import {buildGstin} from '../complaints';
import {buildIdRequest, type RequestBuilders} from './routeRequest';
import type {Scenario} from './scenario';

function buildUserInput({owners}: Scenario) {
  return {
    loginId: uniqueId('fitter'),
    name: 'Sample Mechanic',
    mobile: '9000000002',
    role: 'mechanic',
    branchId: owners.ho.branchId,
    password: owners.ho.password,
    dealerId: owners.dealer.id,
  };
}

function buildBranchInput() {
  return {name: uniqueId('Depot '), phone: '0281 2000000', address: 'Rajkot'};
}

async function buildRefreshRequest({server, owners}: Scenario) {
  const {refreshToken} = await ok(
    server.anonymous.post('/auth/login', owners.customer),
  );
  return {body: {refreshToken}};
}

export const accountRequests: RequestBuilders = {
  'POST /auth/login': async ({server, owners: {customer}}) => {
    await server.db.delete(passwordFailures);
    return {body: {loginId: customer.loginId, password: customer.password}};
  },
  'POST /auth/refresh': buildRefreshRequest,
  'POST /auth/logout': buildRefreshRequest,
  'POST /auth/forgot-password': ({owners}) => ({
    body: {loginId: owners.customer.loginId},
  }),
  'POST /auth/reset-password': async ({server, codeMessages}) => {
    const {loginId, mobile, password} = await server.createUser('customer');
    const [[message]] = await Promise.all([
      once(codeMessages, `+91${mobile}`),
      ok(server.anonymous.post('/auth/forgot-password', {loginId})),
    ]);
    const [code] = message.text.match(/\d{6}/);
    return {body: {loginId, code, newPassword: password}};
  },

  'PATCH /me': () => ({body: {language: 'en'}}),
  'POST /me/password': async ({server, owners}) => {
    // All test users share one password. This restores it after an earlier change.
    const {password, passwordHash} = owners.customer;
    await server.db.update(users).set({passwordHash});
    await server.db.delete(passwordFailures);
    return {body: {currentPassword: password, newPassword: password}};
  },
  'POST /inbox/:id/read': async ({owners}) => {
    const {items} = await ok(owners.customer.get('/inbox'));
    return buildIdRequest(items[0]);
  },

  'GET /admin/users/:id': ({owners}) => buildIdRequest(owners.customer),
  'POST /admin/users': scenario => ({body: buildUserInput(scenario)}),
  'PATCH /admin/users/:id': async scenario =>
    buildIdRequest(
      await scenario.server.createUser('mechanic'),
      buildUserInput(scenario),
    ),
  'GET /admin/branches/:id': ({owners}) => ({params: {id: owners.ho.branchId}}),
  'POST /admin/branches': () => ({body: buildBranchInput()}),
  'PATCH /admin/branches/:id': async ({server}) =>
    buildIdRequest(await server.createBranch(), buildBranchInput()),
  'PATCH /admin/settings': () => ({
    body: {
      companyName: 'Sample Pumps',
      gstin: buildGstin('24'),
      gstRate: 18,
      inspectionDueDays: 2,
      closingDueDays: 7,
    },
  }),
};
