import {beforeEach, expect, jest, test} from '@jest/globals';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {phonePhotos} from '../../../src/services/device/native/phonePhotos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
}));

const createResizedImage = jest.mocked(ImageResizer.createResizedImage);
const requestPermission = jest.mocked(VisionCamera.requestCameraPermission);

function mockLibrarySelection(names: string[]) {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: names.map(name => ({
      uri: `file:///gallery/${name}`,
      fileSize: 8e6,
    })),
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  createResizedImage.mockResolvedValue({
    path: '/cache/resized.jpg',
    uri: 'file:///cache/resized.jpg',
    name: 'resized.jpg',
    size: 250_000,
    width: 1600,
    height: 1200,
  });
});

test('pick returns the resized JPEG instead of the original', async () => {
  mockLibrarySelection(['bill.heic']);
  expect(await phonePhotos.pick('library', 1)).toEqual([
    {
      uri: 'file:///cache/resized.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
      size: 250_000,
    },
  ]);
});

test('pick enforces the limit when the picker ignores selectionLimit', async () => {
  mockLibrarySelection(['1.jpg', '2.jpg', '3.jpg']);
  expect(await phonePhotos.pick('library', 2)).toHaveLength(2);
});

test('pick returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});
  expect(await phonePhotos.pick('library', 3)).toEqual([]);
});

test('pick throws not_a_photo when resizing fails', async () => {
  mockLibrarySelection(['corrupt.jpg']);
  createResizedImage.mockRejectedValue(new Error('Unable to load image'));
  await expect(phonePhotos.pick('library', 1)).rejects.toMatchObject({
    code: 'not_a_photo',
  });
});

test('pick throws camera_denied without launching the camera', async () => {
  requestPermission.mockResolvedValue(false);
  await expect(phonePhotos.pick('camera', 1)).rejects.toMatchObject({
    code: 'camera_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('pick throws camera_failed when the picker resolves with an errorCode', async () => {
  requestPermission.mockResolvedValue(true);
  jest
    .mocked(launchCamera)
    .mockResolvedValue({errorCode: 'camera_unavailable'});
  await expect(phonePhotos.pick('camera', 1)).rejects.toMatchObject({
    code: 'camera_failed',
  });
});
