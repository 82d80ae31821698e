import {expect, test} from '@jest/globals';
import {ListedSale} from '@pumpsetu/domain';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildRecord} from '../stand-ins/api/buildRecord';
import {
  fillField,
  flushUpdates,
  pressButton,
  renderApp,
  renderSignedIn,
  submitSignIn,
} from './support/renderApp';
import {submitSale} from './support/saleForm';

test('a double tap on a tile pushes one screen', async () => {
  await renderSignedIn('dealer');
  const tile = screen.getByRole('button', {name: 'Complaints'});
  await act(async () => {
    fireEvent.press(tile);
    fireEvent.press(tile);
  });
  await pressButton('Back');

  expect(screen.getByTestId('tiles')).toBeOnTheScreen();
});

test('the stock picker names an empty stock', async () => {
  await renderSignedIn('dealer');
  await pressButton('Sale');
  await pressButton('Pick from stock');

  expect(await screen.findByText('No pumps in stock')).toBeOnTheScreen();
});

test('Rewards omits Redeem while the balance is zero', async () => {
  await renderSignedIn('dealer');
  await pressButton('Rewards', 'tab');

  await screen.findByText('0 points');
  expect(screen.queryByRole('button', {name: 'Redeem'})).toBeNull();
});

test('the sale form warns of a queued sale for the same serial', async () => {
  const {setOnline} = await renderSignedIn('dealer');
  await setOnline(false);
  await submitSale('PS20A000001');
  await pressButton('New sale');
  await fillField('Serial number', 'PS20A000001');
  await pressButton('Find pump');

  expect(await screen.findByText(/already filled in/)).toBeOnTheScreen();
});

test('the No warranty yet filter applies to cached sales offline', async () => {
  const {api, setOnline} = renderApp();
  const dealer = api.createUser('dealer');
  api.sales.push(
    buildRecord(ListedSale, {
      id: '1',
      sellerId: dealer.id,
      serial: 'PS1',
      registered: true,
    }),
    buildRecord(ListedSale, {
      id: '2',
      sellerId: dealer.id,
      serial: 'PS2',
      registered: false,
    }),
  );
  await submitSignIn(dealer);
  await pressButton('Stock', 'tab');
  await pressButton('Sales');
  await screen.findByText('PS1');
  await setOnline(false);
  fireEvent.press(screen.getByRole('radio', {name: 'No warranty yet'}));
  await flushUpdates();

  expect(await screen.findByText('PS2')).toBeOnTheScreen();
  expect(screen.queryByText('PS1')).toBeNull();
});
