import {compact, differenceBy, noop, sortBy} from 'lodash-es';
import {services} from '../services';
import {runExclusive} from '../storage/mutex';
import {
  createStoredValue,
  parseStoredJson,
  readByPrefix,
} from '../storage/storage.service';
import {QueuedItem, type QueuedPhoto} from './queuedItem';

/** The storage record of one item, valid while its lock is held. */
export interface ItemRecord {
  item: QueuedItem | undefined;
  writeItem(item: QueuedItem): Promise<void>;
  removeItem(): Promise<void>;
}

export interface QueueStorage {
  /** Reloads every item, since another tab may have changed them. */
  loadItems(): Promise<void>;
  /** Runs `task` with exclusive access to the record of item `id`. */
  lockItem<Result>(
    id: string,
    task: (record: ItemRecord) => Promise<Result>,
  ): Promise<Result>;
}

/** Deletes the files of `previous` that `current` does not reference. */
export async function deleteUnusedPhotos(
  previous: QueuedPhoto[] = [],
  current: QueuedPhoto[] = [],
): Promise<void> {
  for (const {file} of differenceBy(previous, current, 'file.uri')) {
    if (file) {
      await services().files.discard(file).catch(noop);
    }
  }
}

/** Stores one user's items, one key each. `onChange` receives persisted items only. */
export function createQueueStorage(
  userId: string,
  onChange: (items: QueuedItem[]) => void,
): QueueStorage {
  const prefix = `outbox/${userId}/`;
  let items: QueuedItem[] = [];

  function setItems(unsorted: (QueuedItem | undefined)[]): void {
    items = sortBy(compact(unsorted), 'sequence');
    onChange(items);
  }

  function replaceItem(id: string, item: QueuedItem | undefined): void {
    setItems([...items.filter(other => other.id !== id), item]);
  }

  async function readRecord(id: string): Promise<ItemRecord> {
    const stored = createStoredValue(prefix + id, QueuedItem);
    const record: ItemRecord = {
      item: await stored.read(),
      writeItem: persistItem,
      removeItem: () => persistItem(undefined),
    };

    async function persistItem(item: QueuedItem | undefined): Promise<void> {
      const previous = record.item;
      // Shares the lock of `loadItems`, so a slow load cannot publish stale items.
      await runExclusive(prefix, async () => {
        await (item ? stored.write(item) : stored.remove());
        replaceItem(id, item);
      });
      record.item = item;
      services().tabs?.publishChange('outbox');
      await deleteUnusedPhotos(previous?.photos, item?.photos);
    }

    replaceItem(id, record.item);
    return record;
  }

  return {
    loadItems: () =>
      runExclusive(prefix, async () => {
        const values = Object.values(await readByPrefix(prefix));
        setItems(values.map(json => parseStoredJson(json, QueuedItem)));
      }),
    lockItem: (id, task) =>
      runExclusive(prefix + id, async () => task(await readRecord(id))),
  };
}
