import {beforeEach, expect, jest, test} from '@jest/globals';
import {errorCodes, pick} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {phoneFiles} from '../../../src/services/device/native/phoneFiles';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: Error) => 'code' in error,
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {},
  FileSystem: {
    cp: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
  Util: {extname: (name: string) => name.split('.').pop()},
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const CACHED_PHOTO = {
  uri: 'file:///cache/resized.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
  size: 250_000,
};

let fileUris: Set<string>;

beforeEach(() => {
  fileUris = new Set([CACHED_PHOTO.uri]);
  Dirs.CacheDir = '/cache';
  Dirs.DocumentDir = '/container-1/documents';
  const fileSystem = jest.mocked(FileSystem);
  fileSystem.exists.mockImplementation(async uri => fileUris.has(uri));
  fileSystem.cp.mockImplementation(async (_source, target) => {
    fileUris.add(target);
  });
  fileSystem.unlink.mockImplementation(async uri => {
    if (!fileUris.delete(uri)) {
      throw new Error(`ENOENT: ${uri}`);
    }
  });
});

test('a persisted file can be uploaded after the OS clears the cache', async () => {
  const persisted = await phoneFiles.keep(CACHED_PHOTO);
  fileUris.delete(CACHED_PHOTO.uri);

  expect(await phoneFiles.toFormFile(persisted)).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/container-1\/documents\/.+\.jpg$/),
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('a persisted file resolves against the new container after an iOS update', async () => {
  const persisted = await phoneFiles.keep(CACHED_PHOTO);
  Dirs.DocumentDir = '/container-2/documents';

  expect(await phoneFiles.toImageUri(persisted)).toContain(
    '/container-2/documents/',
  );
});

test('toFormFile throws file_missing for a deleted file', async () => {
  fileUris.clear();
  await expect(phoneFiles.toFormFile(CACHED_PHOTO)).rejects.toMatchObject({
    code: 'file_missing',
  });
});

test('discard is idempotent', async () => {
  const persisted = await phoneFiles.keep(CACHED_PHOTO);

  await phoneFiles.discard(persisted);
  await phoneFiles.discard(persisted);

  expect([...fileUris]).toEqual([CACHED_PHOTO.uri]);
});

test('deliver shares the bytes from the cache directory', async () => {
  const url = 'file:///cache/invoice.pdf';

  await phoneFiles.deliver({
    name: 'invoice.pdf',
    type: 'application/pdf',
    bytes: Uint8Array.of(1, 2, 3),
  });

  expect(FileSystem.writeFile).toHaveBeenCalledWith(url, 'AQID', 'base64');
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({url}));
});

test('pickSpreadsheet returns undefined when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue(
    Object.assign(new Error('Cancelled'), {
      code: errorCodes.OPERATION_CANCELED,
    }),
  );
  expect(await phoneFiles.pickSpreadsheet()).toBeUndefined();
});
