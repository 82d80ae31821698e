import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {FAULTS, MASKED_HOLDER} from '../stand-ins/network';
import {pressButton, renderSignedIn} from './support/renderApp';
import {submitSale} from './support/saleForm';

test('a 401 is retried after one refresh, unnoticed', async () => {
  const {network} = await renderSignedIn('dealer');
  network.injectFaults('GET /complaints', FAULTS[401]);
  await pressButton('Complaints');

  expect(await screen.findByText('No complaints yet')).toBeOnTheScreen();
  expect(network.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a second 401 signs the user out', async () => {
  const {network} = await renderSignedIn('dealer');
  network.injectFaults('GET /complaints', FAULTS[401], FAULTS[401]);
  await pressButton('Complaints');

  expect(await screen.findByText('Please sign in again.')).toBeOnTheScreen();
});

test('deactivation signs the user out on the next request', async () => {
  const {user} = await renderSignedIn('dealer');
  user.active = false;
  await pressButton('Complaints');

  expect(
    await screen.findByText('Account disabled, contact your branch'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Login ID')).toBeOnTheScreen();
});

test('a forced sign-out closes an open dialog', async () => {
  const {user, setOnline} = await renderSignedIn('dealer');
  await setOnline(false);
  await pressButton('Profile', 'tab');
  await pressButton('Sign out');
  await screen.findByRole('button', {name: 'Cancel'});
  user.active = false;
  await setOnline(true);

  expect(await screen.findByLabelText('Login ID')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();
});

test('a 403 shows "Not allowed"', async () => {
  const {network} = await renderSignedIn('dealer');
  network.injectFaults('GET /complaints', FAULTS[403]);
  await pressButton('Complaints');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('a 409 shows "Already registered" with the masked mobile', async () => {
  const {api, network, user} = await renderSignedIn('dealer');
  network.injectFaults('POST /sales', FAULTS[409]);
  await submitSale(api.createPump({dealerId: user.id}).serial);

  expect(await screen.findByText(/Already registered/)).toBeOnTheScreen();
  expect(
    screen.getByText(MASKED_HOLDER.mobile, {exact: false}),
  ).toBeOnTheScreen();
});

test('a request has a timeout of 20 s', async () => {
  const {network} = await renderSignedIn('dealer');
  await pressButton('Complaints');

  expect(network.listRequests('GET /complaints')[0].timeout).toBe(20_000);
});

test('Retry after a timeout loads the list', async () => {
  const {network} = await renderSignedIn('dealer');
  network.injectFaults('GET /complaints', FAULTS.timeout);
  await pressButton('Complaints');
  await screen.findByText('The server took too long to answer.');
  await pressButton('Retry');

  expect(await screen.findByText('No complaints yet')).toBeOnTheScreen();
});
