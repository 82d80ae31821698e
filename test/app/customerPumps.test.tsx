import {expect, test} from '@jest/globals';
import {PumpHistoryEntry} from '@pumpsetu/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {buildRecord} from '../stand-ins/api/buildRecord';
import {
  fillField,
  flushUpdates,
  pressButton,
  renderApp,
  renderSignedIn,
  submitSignIn,
} from './support/renderApp';

async function renderPumpOwner() {
  const app = renderApp();
  const customer = app.api.createUser('customer');
  app.api.createPump({customerId: customer.id, status: 'registered'});
  await submitSignIn(customer);
  await screen.findByRole('button', {name: 'Raise complaint'});
  return app;
}

async function submitComplaint() {
  await pressButton('Raise complaint');
  fireEvent.press(await screen.findByRole('radio', {name: /Leakage/}));
  await flushUpdates();
  await pressButton('Send complaint');
}

test('Home shows the repair status in place of the complaint button', async () => {
  await renderPumpOwner();
  await submitComplaint();
  await pressButton('Back');

  await screen.findByRole('button', {name: /We have your complaint/});
  expect(screen.queryByRole('button', {name: 'Raise complaint'})).toBeNull();
});

test('Home shows a queued complaint in place of the complaint button', async () => {
  const {setOnline} = await renderPumpOwner();
  await setOnline(false);
  await submitComplaint();
  await pressButton('Home', 'tab');

  await screen.findByRole('button', {name: /Complaint saved/});
  expect(screen.queryByRole('button', {name: 'Raise complaint'})).toBeNull();
});

test("a pump's details link to its open complaint", async () => {
  const {api} = await renderPumpOwner();
  api.handlers['GET /serials/:serial/history'] = () => ({
    items: api.complaints.map(complaint =>
      buildRecord(PumpHistoryEntry, {kind: 'complaint', complaint}),
    ),
  });
  await submitComplaint();
  await pressButton(/V6 Borewell/);
  await pressButton('Track repair');

  expect(await screen.findByText('Complaint C-10001')).toBeOnTheScreen();
});

test("another customer's pump is rejected before the complaint form", async () => {
  const {api} = await renderSignedIn('customer');
  const {serial} = api.createPump({status: 'registered'});
  await pressButton('Complaints', 'tab');
  const [raiseButton] = await screen.findAllByRole('button', {
    name: 'Raise complaint',
  });
  fireEvent.press(raiseButton);
  await pressButton('Scan or type a serial');
  await fillField('Serial number', serial);
  await pressButton('Find pump');

  await screen.findByText(/registered to someone else/);
  expect(screen.queryByRole('button', {name: 'Send complaint'})).toBeNull();
});
