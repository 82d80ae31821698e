import {countBy} from 'lodash-es';
import {ok, type Reply} from './caller';
import {createComplaintAt} from './complaints';
import type {TestUser, TestBackend} from './testBackend';

/** By default 12 months for 2,000 with a 10% payout. */
export function createTestAmcPlan(ho: TestUser, overrides: object = {}) {
  return ok(
    ho.post('/amc-plans', {
      name: 'Annual care',
      months: 12,
      price: 2000,
      payoutPct: 10,
      ...overrides,
    }),
  );
}

export function buildContractInput(
  serial: string,
  planId: string,
  overrides: object = {},
) {
  return {
    serial,
    planId,
    customerName: 'Sample Customer',
    customerMobile: '9876504321',
    paymentMode: 'cash',
    ...overrides,
  };
}

/** Sells a contract as `seller`, on a new pump unless `overrides.serial` is given. */
export async function createTestContract(
  backend: TestBackend,
  seller: TestUser,
  planId: string,
  overrides: {serial?: string; [field: string]: unknown} = {},
) {
  const serial = overrides.serial ?? (await backend.createPump()).serial;
  return ok(
    seller.post(
      '/amc-contracts',
      buildContractInput(serial, planId, overrides),
    ),
  );
}

/** Closes a repair under AMC and returns its approved invoice, whose payer is head office. */
export async function createPayableInvoice(
  backend: TestBackend,
  options: {ho: TestUser; station: TestUser; amount?: number},
) {
  const plan = await createTestAmcPlan(options.ho);
  const {serial} = await createTestContract(backend, options.station, plan.id);
  const complaint = await createComplaintAt(backend, 'closed', {
    ...options,
    input: {serial},
  });
  return complaint.invoice;
}

export function adjustPoints(ho: TestUser, partner: TestUser, points: number) {
  return ok(
    ho.post('/rewards/adjustments', {
      userId: partner.id,
      points,
      note: 'Opening balance',
    }),
  );
}

export async function getBalance(partner: TestUser): Promise<number> {
  return (await ok(partner.get('/rewards'))).balance;
}

/** Sends 20 requests concurrently and counts the responses by error code, with `ok` for successes. */
export async function countConcurrentOutcomes(
  sendRequest: (index: number) => Promise<Reply>,
) {
  const responses = await Promise.all(
    Array.from({length: 20}, (_, index) => sendRequest(index)),
  );
  return countBy(responses, ({status, body}) =>
    status === 200 ? 'ok' : body.code,
  );
}
