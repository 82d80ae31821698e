import type {Role} from '@pumpsetu/domain';
import {expect, test} from '@jest/globals';
import {act, screen, within} from '@testing-library/react-native';
import {renderApp, renderSignedIn, submitSignIn} from './support/renderApp';

const EXPECTED_TILES: [Role, string][] = [
  ['customer', 'My Products, Warranty, Complaints, Catalog, News'],
  ['dealer', 'Sale, Warranty, Stock, AMC, Complaints, Rewards, Catalog, News'],
  ['mechanic', 'Sale, Rewards, Catalog, News'],
  ['ss', 'Work Queue, Spare Orders, Invoices, AMC, Catalog, News'],
  [
    'ho',
    'Approvals, Complaints, Serials, Payouts, Reports, Catalog, News, Admin',
  ],
];

async function listTileLabels() {
  const tiles = within(await screen.findByTestId('tiles'));
  return tiles.getAllByText(/\w/).flatMap(label => label.props.children);
}

test.each(EXPECTED_TILES)(
  'role %s sees the tiles %s',
  async (role, expected) => {
    await renderSignedIn(role);
    expect(await listTileLabels()).toEqual(expected.split(', '));
  },
);

test('a mechanic with a dealerId also sees the Stock tile', async () => {
  const {api} = renderApp();
  const dealerId = api.createUser('dealer').id;
  await submitSignIn(api.createUser('mechanic', {dealerId}));
  expect(await listTileLabels()).toContain('Stock');
});

test('a Notifier message is shown', async () => {
  const {notifier} = await renderSignedIn('customer');
  const text = 'Complaint C-10001 was assigned.';
  await act(async () => notifier.emitMessage({text}));
  expect(screen.getByText(text)).toBeOnTheScreen();
});
