import {beforeEach, expect, test} from '@jest/globals';
import {range, sumBy} from 'lodash-es';
import * as v from 'valibot';
import {adoptServices} from '../../src/services/services';
import {
  loadCache,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_LENGTH,
  MAX_TOTAL_LENGTH,
  readCacheEntry,
  writeCacheEntry,
} from '../../src/services/storage/userCache';
import {createInMemoryApi} from '../stand-ins/api';
import {createTestDevice, type TestDevice} from '../stand-ins/device';

const USER_ID = 'user-1';
const ENTRY = {data: 'value', updatedAt: 1};
let disk: TestDevice['disk'];

beforeEach(async () => {
  const device = createTestDevice(createInMemoryApi().adapter);
  disk = device.disk;
  adoptServices(device.services);
  await loadCache(USER_ID);
});

test('an entry survives a restart with its updatedAt', async () => {
  writeCacheEntry('key', ENTRY);
  await loadCache(USER_ID);
  expect(readCacheEntry('key', v.string())).toEqual(ENTRY);
});

test("another user's cache does not contain the entry", async () => {
  writeCacheEntry('key', ENTRY);
  await loadCache('user-2');
  expect(readCacheEntry('key', v.string())).toBeUndefined();
});

test('an entry that fails the current schema is a cache miss', () => {
  writeCacheEntry('key', ENTRY);
  expect(readCacheEntry('key', v.number())).toBeUndefined();
});

test('exceeding MAX_ENTRY_COUNT evicts the oldest entry', () => {
  range(MAX_ENTRY_COUNT + 1).forEach(index =>
    writeCacheEntry(`key-${index}`, ENTRY),
  );
  expect(disk.values.size).toBe(MAX_ENTRY_COUNT);
  expect(readCacheEntry('key-0', v.string())).toBeUndefined();
});

test('stored values never exceed MAX_TOTAL_LENGTH', () => {
  const data = 'x'.repeat(MAX_ENTRY_LENGTH / 2);
  range(20).forEach(index => writeCacheEntry(`key-${index}`, {...ENTRY, data}));
  const totalLength = sumBy([...disk.values.values()], 'length');
  expect(totalLength).toBeLessThanOrEqual(MAX_TOTAL_LENGTH);
  expect(totalLength).toBeGreaterThan(MAX_TOTAL_LENGTH - MAX_ENTRY_LENGTH);
});

test('with full storage an entry is still readable from memory', () => {
  disk.isFull = true;
  writeCacheEntry('key', ENTRY);
  expect(readCacheEntry('key', v.string())).toEqual(ENTRY);
});
