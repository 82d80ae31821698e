import {expect, test} from '@jest/globals';
import {fireEvent, screen} from '@testing-library/react-native';
import {FAULTS} from '../stand-ins/network';
import {
  fillField,
  pressButton,
  renderApp,
  submitSignIn,
} from './support/renderApp';

test('a wrong password shows "Invalid login"', async () => {
  const {api} = renderApp();
  await submitSignIn({...api.createUser('dealer'), password: 'incorrect'});
  expect(await screen.findByText('Invalid login')).toBeOnTheScreen();
});

test('a deactivated account shows "Account disabled"', async () => {
  const {api} = renderApp();
  await submitSignIn(api.createUser('dealer', {active: false}));
  expect(
    await screen.findByText('Account disabled, contact your branch'),
  ).toBeOnTheScreen();
});

test('Retry after a sign-in timeout resends the typed credentials', async () => {
  const {api, network} = renderApp();
  network.injectFaults('POST /auth/login', FAULTS.timeout);
  await submitSignIn(api.createUser('dealer'));
  await screen.findByText('The server took too long to answer.');
  await pressButton('Retry');
  expect(await screen.findByTestId('tiles')).toBeOnTheScreen();
});

test("Home opens in the profile's language", async () => {
  const {api} = renderApp();
  await submitSignIn(api.createUser('dealer', {language: 'gu'}));
  expect(await screen.findByText('વોરંટી')).toBeOnTheScreen();
});

test("the sign-in language replaces the profile's language", async () => {
  const {api} = renderApp();
  const dealer = api.createUser('dealer', {language: 'hi'});
  await fillField('Login ID', dealer.loginId);
  await fillField('Password', dealer.password);
  fireEvent.press(screen.getByText('ગુજરાતી'));
  await pressButton('સાઇન ઇન કરો');
  expect(await screen.findByText('વોરંટી')).toBeOnTheScreen();
  expect(dealer.language).toBe('gu');
});
