import {AppError} from '@pumpsetu/domain';
import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {AxiosAdapter} from 'axios';
import type {Files, Keystore} from '../../src/services/device/device.types';
import type {LocalFile} from '../../src/services/device/localFile';
import type {Services} from '../../src/services/services';
import {createNetwork} from './network';

/** The state that survives a restart of the app. */
function createDisk() {
  return {
    values: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    refreshToken: undefined as string | undefined,
    /** While true, every write to `values` or `files` fails. */
    isFull: false,
  };
}
type Disk = ReturnType<typeof createDisk>;

function assertFreeSpace(disk: Disk) {
  if (disk.isFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}

function createStorage(disk: Disk): AsyncStorage {
  const {values} = disk;
  async function setMany(entries: Record<string, string>) {
    assertFreeSpace(disk);
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }
  async function removeMany(keys: string[]) {
    keys.forEach(key => values.delete(key));
  }
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => setMany({[key]: value}),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    clear: async () => values.clear(),
  };
}

function createKeystore(disk: Disk): Keystore {
  return {
    usesCookie: false,
    read: async () => disk.refreshToken,
    async write(token) {
      disk.refreshToken = token;
    },
    async clear() {
      disk.refreshToken = undefined;
    },
  };
}

function createFiles(
  disk: Disk,
  temporaryFiles: Map<string, Uint8Array>,
): Files {
  let fileCount = 0;
  function readBytes({uri}: LocalFile) {
    const bytes = disk.files.get(uri) ?? temporaryFiles.get(uri);
    if (!bytes) {
      throw new AppError('file_missing');
    }
    return bytes;
  }
  return {
    pickSpreadsheet: async () => undefined,
    async keep(file) {
      assertFreeSpace(disk);
      const uri = `file:///documents/${++fileCount}`;
      disk.files.set(uri, readBytes(file));
      return {...file, uri};
    },
    async discard({uri}) {
      disk.files.delete(uri);
    },
    toFormFile: async file =>
      new File([readBytes(file)], file.name, {type: file.type}),
    toImageUri: async ({uri}) => uri,
    deliver: async () => {},
  };
}

/** An in-memory phone whose requests reach `server` through a controllable network. */
export function createTestDevice(server: AxiosAdapter, serverUrl = '') {
  const disk = createDisk();
  const network = createNetwork(server);
  /** The cache directory, which the OS may empty at any time. */
  const temporaryFiles = new Map<string, Uint8Array>();
  let photoCount = 0;

  function createPhoto(bytes: Uint8Array = new Uint8Array(1)): LocalFile {
    const name = `photo-${++photoCount}.jpg`;
    const uri = `file:///cache/${name}`;
    temporaryFiles.set(uri, bytes);
    return {uri, name, type: 'image/jpeg', size: bytes.length};
  }

  const services: Services = {
    serverUrl,
    transport: network.transport,
    connectivity: network.connectivity,
    storage: createStorage(disk),
    keystore: createKeystore(disk),
    files: createFiles(disk, temporaryFiles),
    photos: {sources: ['library'], pick: async () => [createPhoto()]},
    camera: {Viewfinder: () => null},
  };
  return {services, disk, network, temporaryFiles, createPhoto};
}

export type TestDevice = ReturnType<typeof createTestDevice>;
