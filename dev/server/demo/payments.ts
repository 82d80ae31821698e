import {
  invoiceEndpoints,
  MAX_PAGE_SIZE,
  payoutEndpoints,
  statementEndpoints,
} from '@pumpsetu/domain';
import type {DemoContext} from './demoContext';

const PAYMENT_RUNS_DAYS_AGO = [130, 40];

async function payDuePayouts(
  {ho}: DemoContext,
  reference: string,
): Promise<void> {
  const {items} = await ho.callApi(payoutEndpoints.list, {
    query: {status: 'due', size: MAX_PAGE_SIZE},
  });
  await ho.callApi(payoutEndpoints.pay, {
    body: {ids: items.map(({id}) => id), reference},
  });
}

async function payApprovedInvoices(
  {ho}: DemoContext,
  reference: string,
): Promise<void> {
  const {items} = await ho.callApi(invoiceEndpoints.list, {
    query: {status: 'approved', payer: 'ho', size: MAX_PAGE_SIZE},
  });
  await ho.callApi(statementEndpoints.pay, {
    body: {ids: items.map(({id}) => id), reference},
  });
}

export function schedulePayments(context: DemoContext): void {
  for (const daysAgo of PAYMENT_RUNS_DAYS_AGO) {
    context.scheduleTask(daysAgo, () =>
      payDuePayouts(context, `NEFT-${7000 - daysAgo}`),
    );
  }
  context.scheduleTask(45, () => payApprovedInvoices(context, 'NEFT-6955'));
}
