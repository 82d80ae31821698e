// The signed-in user's persistent cache. It is mirrored in memory so that
// screens read it synchronously; an entry is parsed on its first read.
import {noop, sortBy} from 'lodash-es';
import type * as v from 'valibot';
import {services} from '../services';
import {parseStoredJson, readByPrefix, removeByPrefix} from './storage.service';

const ROOT_PREFIX = 'cache/';
export const MAX_ENTRY_COUNT = 900;
export const MAX_TOTAL_LENGTH = 3_000_000;
export const MAX_ENTRY_LENGTH = 500_000;

export interface CacheEntry<Data> {
  data: Data;
  /** When `data` was fetched, in epoch milliseconds. */
  updatedAt: number;
}

interface UserCache {
  prefix: string;
  /** Values are `<updatedAt> <JSON>`, least recently written first. */
  serialized: Map<string, string>;
  parsed: Map<string, CacheEntry<unknown> | undefined>;
}

let activeCache: UserCache | undefined;

export async function loadCache(userId: string): Promise<void> {
  const cache: UserCache = {
    prefix: `${ROOT_PREFIX}${userId}/`,
    serialized: new Map(),
    parsed: new Map(),
  };
  activeCache = cache;
  const stored = await readByPrefix(cache.prefix).catch(noop);
  const oldestFirst = sortBy(Object.entries(stored ?? {}), ([, value]) =>
    parseInt(value ?? '', 10),
  );
  for (const [storageKey, value] of oldestFirst) {
    cache.serialized.set(storageKey.slice(cache.prefix.length), value ?? '');
  }
}

/** Removes the entries of every user. */
export function clearCache(): Promise<void> {
  activeCache = undefined;
  return removeByPrefix(ROOT_PREFIX);
}

/** Returns undefined unless the entry matches `schema`, which a release may have changed. */
export function readCacheEntry<Data>(
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): CacheEntry<Data> | undefined {
  const value = activeCache?.serialized.get(key);
  if (!activeCache || !value) {
    return undefined;
  }
  if (!activeCache.parsed.has(key)) {
    const data = parseStoredJson(value.slice(value.indexOf(' ')), schema);
    const updatedAt = parseInt(value, 10);
    const entry = data && updatedAt ? {data, updatedAt} : undefined;
    activeCache.parsed.set(key, entry);
  }
  return activeCache.parsed.get(key) as CacheEntry<Data> | undefined;
}

export function removeCacheEntry(key: string): void {
  activeCache?.parsed.delete(key);
  if (activeCache?.serialized.delete(key)) {
    services()
      .storage.removeItem(activeCache.prefix + key)
      .catch(noop);
  }
}

function evictOldestEntries({serialized}: UserCache): void {
  let totalLength = 0;
  serialized.forEach(value => (totalLength += value.length));
  for (const [key, value] of serialized) {
    if (serialized.size <= MAX_ENTRY_COUNT && totalLength <= MAX_TOTAL_LENGTH) {
      return;
    }
    totalLength -= value.length;
    removeCacheEntry(key);
  }
}

/** Never throws: a failed write only causes a cache miss after a restart. */
export function writeCacheEntry(
  key: string,
  {data, updatedAt}: CacheEntry<unknown>,
): void {
  const value = `${updatedAt} ${JSON.stringify(data)}`;
  if (!activeCache || value.length > MAX_ENTRY_LENGTH) {
    removeCacheEntry(key);
    return;
  }
  activeCache.parsed.delete(key);
  // Deleting first moves the key to the end of the eviction order.
  activeCache.serialized.delete(key);
  activeCache.serialized.set(key, value);
  services()
    .storage.setItem(activeCache.prefix + key, value)
    .catch(noop);
  evictOldestEntries(activeCache);
}
