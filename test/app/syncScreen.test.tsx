import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import queueItemV1 from './fixtures/queueItemV1.json';
import {fillField, pressButton, renderSignedIn} from './support/renderApp';
import {submitSale} from './support/saleForm';

/** Queues a sale of an unknown serial offline, reconnects and opens the Sync screen. */
async function renderRejectedSale() {
  const app = await renderSignedIn('dealer');
  await app.setOnline(false);
  await submitSale('UNKNOWN1');
  await app.setOnline(true);
  await pressButton('1 form was not accepted.');
  return app;
}

test('the app opens offline, signed in, with its queue', async () => {
  const {setOnline, restartApp} = await renderSignedIn('dealer');
  await setOnline(false);
  await submitSale('PS20A000001');
  restartApp();

  expect(
    await screen.findByText('Offline. 1 form waits to be sent.'),
  ).toBeOnTheScreen();
});

test('with full storage the form shows the error and keeps its values', async () => {
  const {setOnline, disk} = await renderSignedIn('dealer');
  await setOnline(false);
  disk.isFull = true;
  await submitSale('PS20A000001');

  expect(
    await screen.findByText(/This device could not save it/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sample Buyer')).toBeOnTheScreen();
});

test('sign-out warns of unsent items', async () => {
  const {setOnline} = await renderSignedIn('mechanic');
  await setOnline(false);
  await submitSale('PS20A000001');
  await pressButton('Profile', 'tab');
  await pressButton('Sign out');

  expect(await screen.findByText(/1 form has not been sent/)).toBeOnTheScreen();
});

test('a rejected item shows its error', async () => {
  await renderRejectedSale();
  expect(await screen.findByText('Serial not recognised')).toBeOnTheScreen();
});

test('Edit reopens the form with its values and sends the correction', async () => {
  const {api, user} = await renderRejectedSale();
  const {serial} = api.createPump({dealerId: user.id});
  await pressButton('Edit');
  await fillField('Serial number', serial);
  await pressButton('Save sale');

  expect(await screen.findByText(/Sale saved.*\+10 points/)).toBeOnTheScreen();
  expect(api.sales).toMatchObject([{serial, customerName: 'Sample Buyer'}]);
});

test('Retry resends a rejected item', async () => {
  const {api} = await renderRejectedSale();
  api.createPump({serial: 'UNKNOWN1'});
  await pressButton('Retry');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(api.sales).toHaveLength(1);
});

test('Discard removes a rejected item after confirmation', async () => {
  const {api} = await renderRejectedSale();
  await pressButton('Discard');
  await screen.findByText('Discard this form?');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(api.sales).toEqual([]);
});

test('a stored version 1 item is sent with its key, photo and time', async () => {
  const {api, disk, network, user, restartApp} =
    await renderSignedIn('customer');
  api.createPump({serial: queueItemV1.body.serial});
  disk.values.set(
    `outbox/${user.id}/${queueItemV1.id}`,
    JSON.stringify(queueItemV1),
  );
  restartApp();
  await pressButton('1 form was not accepted.');
  await pressButton('Retry');
  await screen.findByText('Everything is sent');

  const [request] = network.listRequests('POST /complaints');
  expect(request.headers['Idempotency-Key']).toBe(queueItemV1.idempotencyKey);
  expect(JSON.parse(request.data)).toEqual({
    ...queueItemV1.body,
    photoUrls: [queueItemV1.photos[0].url],
    raisedAt: queueItemV1.createdAt,
  });
});
