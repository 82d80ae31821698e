import {PackedCatalog} from '@pumpsetu/domain';
import * as v from 'valibot';
import {services} from '../../services/services';
import {runExclusive} from '../../services/storage/mutex';
import {createStoredValue} from '../../services/storage/storage.service';

// At three bytes a letter, a chunk stays well under the 2 MB that Android can read back.
const CHUNK_LENGTH = 250_000;
const CHUNK_PREFIX = 'catalog/chunk/';
// Without the lock, a write could delete chunks that another read or write is using.
const LOCK_NAME = 'catalog';

const Contents = v.object({version: v.string(), keys: v.array(v.string())});
const FromJson = v.pipe(v.string(), v.parseJson(), PackedCatalog);

const contents = createStoredValue('catalog/contents', Contents);

export async function storedCatalogVersion(): Promise<string | undefined> {
  return (await contents.read())?.version;
}

async function readChunks(): Promise<PackedCatalog | undefined> {
  const keys = (await contents.read())?.keys ?? [];
  const chunks = await Promise.all(
    keys.map(key => createStoredValue(key, v.string()).read()),
  );
  const result = v.safeParse(FromJson, chunks.join(''));
  return result.success ? result.output : undefined;
}

/** Writes `contents` last, so an interrupted write leaves the previous version intact. */
async function writeChunks(packed: PackedCatalog): Promise<void> {
  const {version} = packed;
  const json = JSON.stringify(packed);
  const keys: string[] = [];
  for (let at = 0; at < json.length; at += CHUNK_LENGTH) {
    const key = `${CHUNK_PREFIX}${version}/${keys.length}`;
    await createStoredValue(key, v.string()).write(
      json.slice(at, at + CHUNK_LENGTH),
    );
    keys.push(key);
  }
  await contents.write({version, keys});

  const {storage} = services();
  await storage.removeMany(
    (await storage.getAllKeys()).filter(
      key => key.startsWith(CHUNK_PREFIX) && !keys.includes(key),
    ),
  );
}

export function readStoredCatalog(): Promise<PackedCatalog | undefined> {
  return runExclusive(LOCK_NAME, readChunks);
}

export function storeCatalog(packed: PackedCatalog): Promise<void> {
  return runExclusive(LOCK_NAME, () => writeChunks(packed));
}
