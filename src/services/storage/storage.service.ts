import {AppError} from '@pumpsetu/domain';
import * as v from 'valibot';
import {services} from '../services';

export interface StoredValue<Value> {
  /** Resolves to undefined when the key is absent or its value fails the schema. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function throwStorageError(): never {
  throw new AppError('storage_failed');
}

/** Returns undefined unless `json` is valid JSON that matches `schema`. */
export function parseStoredJson<Value>(
  json: string | null | undefined,
  schema: v.GenericSchema<unknown, Value>,
): Value | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}

/** One persisted JSON value. Android cannot read back a value over about 2 MB. */
export function createStoredValue<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): StoredValue<Value> {
  return {
    read: () =>
      services()
        .storage.getItem(key)
        .then(json => parseStoredJson(json, schema), throwStorageError),
    write: value =>
      services()
        .storage.setItem(key, JSON.stringify(value))
        .catch(throwStorageError),
    remove: () => services().storage.removeItem(key).catch(throwStorageError),
  };
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await services().storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Reads the raw value of every key that starts with `prefix`. */
export function readByPrefix(
  prefix: string,
): Promise<Record<string, string | null>> {
  return listKeys(prefix)
    .then(keys => services().storage.getMany(keys))
    .catch(throwStorageError);
}

export function removeByPrefix(prefix: string): Promise<void> {
  return listKeys(prefix)
    .then(keys => services().storage.removeMany(keys))
    .catch(throwStorageError);
}
