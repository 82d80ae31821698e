import {expect, test} from '@jest/globals';
import {ComplaintRow, PartnerDue, type Role} from '@pumpsetu/domain';
import {screen} from '@testing-library/react-native';
import {buildRecord} from '../stand-ins/api/buildRecord';
import type {Handlers} from '../stand-ins/api/state';
import {
  fillField,
  pressButton,
  renderApp,
  submitSignIn,
} from './support/renderApp';

async function renderWithHandlers(role: Role, handlers: Handlers) {
  const {api} = renderApp();
  Object.assign(api.handlers, handlers);
  await submitSignIn(api.createUser(role));
}

test('a pending set-up step on Home opens its screen', async () => {
  await renderWithHandlers('ho', {
    'GET /home': () => ({pendingSetupSteps: ['company']}),
  });

  await pressButton(/Enter the company’s details/);

  expect(await screen.findByLabelText('GSTIN')).toBeOnTheScreen();
});

test('the search on Home lists a matching complaint', async () => {
  const complaint = buildRecord(ComplaintRow, {
    id: 'complaint-1',
    number: 'C-10482',
  });
  await renderWithHandlers('ho', {
    'GET /complaints': ({query}) => ({
      items: query.q === '10482' ? [complaint] : [],
    }),
  });

  await fillField('Search', '10482');

  expect(await screen.findByText('C-10482 · No water')).toBeOnTheScreen();
});

test('Select all on Payouts includes pages that were not loaded', async () => {
  const dues = Array.from({length: 160}, (_, index) =>
    buildRecord(PartnerDue, {
      partnerId: `partner-${index}`,
      amount: 100,
      ids: [`payout-${index}`],
    }),
  );
  await renderWithHandlers('ho', {
    'GET /payouts/due': ({query: {page, size}}) => ({
      items: dues.slice((page - 1) * size, page * size),
      page,
      hasMore: page * size < dues.length,
    }),
  });
  await pressButton('Payouts');

  await pressButton('Select all');

  expect(await screen.findByText('160 payouts')).toBeOnTheScreen();
});

test('a statement shows the total owed over all months', async () => {
  await renderWithHandlers('ss', {
    'GET /statements/:month': () => ({
      owed: 300,
      otherUnpaidMonths: [{month: '2024-02', owed: 1000}],
    }),
  });

  await pressButton('Invoices', 'tab');
  await pressButton('Statement');

  expect(await screen.findByText('₹1,300')).toBeOnTheScreen();
});
