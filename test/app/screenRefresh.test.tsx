import {expect, test} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {flushUpdates, pressButton, renderSignedIn} from './support/renderApp';

/** Returns a function that counts the `GET /home` requests after Home has loaded. */
async function renderHome() {
  const {network, notifier} = await renderSignedIn('ho');
  await flushUpdates();
  const initialCount = network.listRequests('GET /home').length;
  const countRefetches = () =>
    network.listRequests('GET /home').length - initialCount;
  const emitNotice = () =>
    act(async () => notifier.emitMessage({text: 'A complaint was raised.'}));
  return {countRefetches, emitNotice};
}

test('pull to refresh refetches Home', async () => {
  const {countRefetches} = await renderHome();
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();
  expect(countRefetches()).toBe(1);
});

test('a notice refetches the focused screen', async () => {
  const {countRefetches, emitNotice} = await renderHome();
  await emitNotice();
  await flushUpdates();
  expect(countRefetches()).toBe(1);
});

test('a notice does not refetch a covered screen', async () => {
  const {countRefetches, emitNotice} = await renderHome();
  await pressButton('News');
  await emitNotice();
  await flushUpdates();
  expect(countRefetches()).toBe(0);
});

test('a screen refetches when it regains focus', async () => {
  const {countRefetches} = await renderHome();
  await pressButton('News');
  await pressButton('Back');
  expect(countRefetches()).toBe(1);
});
