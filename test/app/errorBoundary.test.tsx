import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {CrashGuard} from '../../src/app/providers/CrashGuard';

let shouldThrow: boolean;

function FailingScreen() {
  if (shouldThrow) {
    throw new TypeError('items is undefined');
  }
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <CrashGuard>
      <FailingScreen />
    </CrashGuard>,
  );
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('a render error shows a translated message, not the raw error', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();
});

test('Retry renders the children again', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
