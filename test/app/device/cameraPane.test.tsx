import {beforeEach, expect, jest, test} from '@jest/globals';
import {useIsFocused} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  Camera,
  useCameraPermission,
  useObjectOutput,
  VisionCamera,
  type CameraDevice,
  type CameraDeviceFactory,
  type PermissionStatus,
  type ScannedCode,
} from 'react-native-vision-camera';
import {CameraPane} from '../../../src/features/scan/components/CameraPane';
import type {Camera as CameraService} from '../../../src/services/device/device.types';
import {PhoneViewfinder} from '../../../src/services/device/native/PhoneViewfinder';
import {adoptServices, type Services} from '../../../src/services/services';

jest.mock('@react-navigation/native', () => ({useIsFocused: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  VisionCamera: {createDeviceFactory: jest.fn()},
  useCameraPermission: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
}));

const onSerial = jest.fn(async (_serial: string) => {});
const openSettings = jest.fn(async () => {});

function mockPermission(status: PermissionStatus) {
  jest.mocked(useCameraPermission).mockReturnValue({
    status,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission: async () => status === 'authorized',
  });
}

function mockBackCamera(device: Pick<CameraDevice, 'hasTorch'> | undefined) {
  jest.mocked(VisionCamera.createDeviceFactory).mockResolvedValue({
    getDefaultCamera: _position => device,
  } as CameraDeviceFactory);
}

function getCameraProps() {
  return screen.UNSAFE_getByType(Camera).props;
}

async function renderPane() {
  render(<CameraPane onSerial={onSerial} />);
  await act(async () => {});
}

async function rerenderPane() {
  screen.rerender(<CameraPane onSerial={onSerial} />);
  await act(async () => {});
}

function emitStarted() {
  return act(async () => getCameraProps().onStarted());
}

function emitCodes(...values: string[]) {
  const [{onObjectsScanned}] = jest.mocked(useObjectOutput).mock.lastCall!;
  return act(async () =>
    onObjectsScanned!(values.map(value => ({value}) as ScannedCode)),
  );
}

function setFocused(isFocused: boolean) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return rerenderPane();
}

beforeEach(() => {
  jest.clearAllMocks();
  const camera: CameraService = {Viewfinder: PhoneViewfinder, openSettings};
  adoptServices({camera} as Services);
  jest.mocked(useIsFocused).mockReturnValue(true);
  mockPermission('authorized');
  mockBackCamera({hasTorch: true});
});

test('a code detected in consecutive frames is reported once', async () => {
  await renderPane();
  await emitStarted();

  await emitCodes('ps25a004817');
  await emitCodes('ps25a004817');

  expect(onSerial.mock.calls).toEqual([['PS25A004817']]);
});

test('two serials in one frame show a hint instead of a result', async () => {
  await renderPane();
  await emitStarted();

  await emitCodes('PS25A000001', 'PS25A000002');

  expect(screen.getByText(/Several codes are in view/)).toBeTruthy();
  expect(onSerial).not.toHaveBeenCalled();
});

test('the torch button turns torchMode on', async () => {
  await renderPane();
  await emitStarted();

  fireEvent.press(screen.getByLabelText('Turn torch on'));

  expect(getCameraProps().torchMode).toBe('on');
});

test('torchMode stays unset on a device without a torch', async () => {
  mockBackCamera({hasTorch: false});
  await renderPane();
  await emitStarted();

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('the camera unmounts when the screen loses focus', async () => {
  await renderPane();
  await emitStarted();

  await setFocused(false);

  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test('a code still in view after the screen regains focus is not reported again', async () => {
  await renderPane();
  await emitStarted();
  await emitCodes('PS25A004817');

  await setFocused(false);
  await setFocused(true);
  await emitStarted();
  await emitCodes('PS25A004817');

  expect(onSerial).toHaveBeenCalledTimes(1);
});

test('a denied permission shows a button that opens settings', async () => {
  mockPermission('denied');
  await renderPane();

  fireEvent.press(screen.getByLabelText('Open settings'));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the camera starts once permission is granted in settings', async () => {
  mockPermission('denied');
  await renderPane();

  mockPermission('authorized');
  await rerenderPane();

  expect(getCameraProps().isActive).toBe(true);
  expect(screen.queryByText('The camera is not allowed')).toBeNull();
});

test('a device without a back camera says so', async () => {
  mockBackCamera(undefined);
  await renderPane();

  expect(screen.getByText('No camera was found')).toBeTruthy();
});
