import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {PROBE_INTERVAL_MS} from '../../src/services/api/reachability';
import {FAULTS} from '../stand-ins/network';
import {flushUpdates, pressButton, renderSignedIn} from './support/renderApp';

const OFFLINE_BANNER = 'Offline. Showing saved records.';

/** Opens Complaints on a network that the device reports as connected but that carries no data. */
async function renderWithUnreachableServer() {
  const {network} = await renderSignedIn('dealer');
  network.setReachable(false);
  await pressButton('Complaints');
  return network;
}

test('the banner shows while the device reports no network', async () => {
  const {setOnline} = await renderSignedIn('dealer');
  await setOnline(false);
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

  await setOnline(true);
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('the banner shows when the server is unreachable on a connected network', async () => {
  await renderWithUnreachableServer();
  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('the screen reloads by itself once the server is reachable again', async () => {
  const network = await renderWithUnreachableServer();
  await screen.findByText(/Connection needed/);
  network.setReachable(true);
  await flushUpdates(PROBE_INTERVAL_MS);

  expect(await screen.findByText('No complaints yet')).toBeOnTheScreen();
});

test('a single failed request does not show the banner', async () => {
  const {network} = await renderSignedIn('dealer');
  network.injectFaults('GET /complaints', FAULTS.networkError);
  await pressButton('Complaints');
  await screen.findByText(/Connection needed/);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});
