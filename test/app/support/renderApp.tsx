import {jest} from '@jest/globals';
import type {Role} from '@pumpsetu/domain';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../../App';
import {createInMemoryApi} from '../../stand-ins/api';
import {createTestDevice} from '../../stand-ins/device';
import {createTestNotifier} from '../../stand-ins/notifier';

// Jest has no native view to measure, so the app's provider inherits these.
const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 800},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

/** Runs pending promises, and the timers due within `durationMs`. */
export function flushUpdates(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(
  name: string | RegExp,
  role: 'button' | 'tab' = 'button',
) {
  const button = await screen.findByRole(role, {name});
  fireEvent.press(button);
  await flushUpdates();
}

export async function fillField(label: string, value: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, value));
}

export async function submitSignIn(user: {loginId: string; password: string}) {
  await fillField('Login ID', user.loginId);
  await fillField('Password', user.password);
  await pressButton('Sign in');
}

/** Renders the whole app on the in-memory API, device and Notifier. */
export function renderApp() {
  const api = createInMemoryApi();
  const device = createTestDevice(api.adapter);
  const notifier = createTestNotifier();
  const element = (
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={{...device.services, notifier}} />
    </SafeAreaProvider>
  );
  render(element);

  return {
    ...device,
    api,
    notifier,
    setOnline: (online: boolean) =>
      act(async () => device.network.setOnline(online)),
    restartApp() {
      screen.unmount();
      render(element);
    },
  };
}

/** Renders the app and signs in as a new user with `role`. */
export async function renderSignedIn(role: Role) {
  const app = renderApp();
  const user = app.api.createUser(role);
  await submitSignIn(user);
  await screen.findByTestId('tiles');
  return {...app, user};
}
