import {
  AppError,
  openCatalog,
  type Catalog,
  type PackedCatalog,
} from '@pumpsetu/domain';
import {queryOptions} from '@tanstack/react-query';
import {create} from 'zustand';
import {catalogApi} from '../../services/api/endpoints/catalog.api';
import {
  readStoredCatalog,
  storeCatalog,
  storedCatalogVersion,
} from './catalogStorage';

// Nobody waits on the download, and one bar of signal needs more than the usual time.
const DOWNLOAD_TIMEOUT_MS = 180_000;

interface DeviceCatalog {
  /** Undefined until a screen has asked for it; null while the device has no copy. */
  catalog?: Catalog | null;
}

export const useDeviceCatalog = create<DeviceCatalog>(() => ({}));

let opening: Promise<void> | undefined;

async function openStored(): Promise<void> {
  // A copy that cannot be read is no copy: the server answers, and sends another.
  const packed = await readStoredCatalog().catch(() => undefined);
  useDeviceCatalog.setState({catalog: packed ? openCatalog(packed) : null});
}

/** Brings the stored copy into memory, once. Launch doesn't, since it takes a cheap phone a moment. */
export function openDeviceCatalog(): Promise<void> {
  opening ??= openStored();
  return opening;
}

async function downloadIfNewer(
  version: string | undefined,
): Promise<PackedCatalog | undefined> {
  try {
    return await catalogApi.download({
      ifNoneMatch: version && `"${version}"`,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
  } catch (error) {
    if (error instanceof AppError && error.code === 'not_modified') {
      return undefined;
    }
    throw error;
  }
}

async function heldVersion(): Promise<string | undefined> {
  await opening;
  const {catalog} = useDeviceCatalog.getState();
  return catalog === undefined ? storedCatalogVersion() : catalog?.version;
}

async function adopt(packed: PackedCatalog): Promise<void> {
  try {
    await storeCatalog(packed);
  } finally {
    // Screens get the new prices even when the disk is full.
    if (opening) {
      await opening;
      useDeviceCatalog.setState({catalog: openCatalog(packed)});
    }
  }
}

/** Keeps the device's copy current. The query holds no data; it only decides when to ask. */
export const catalogRefresh = queryOptions({
  queryKey: ['catalog-refresh'],
  async queryFn() {
    const packed = await downloadIfNewer(await heldVersion());
    if (packed) {
      await adopt(packed);
    }
    return null;
  },
});
