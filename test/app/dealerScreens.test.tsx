import {expect, test} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderSignedIn} from './support/renderApp';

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
