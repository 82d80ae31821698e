import * as v from 'valibot';
import {services} from '../services';

export interface StoredValue<Value> {
  /** Undefined when nothing of this shape is stored. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** One JSON value on the device. Android cannot read back one over about 2 MB. */
export function storedValue<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): StoredValue<Value> {
  const fromJson = v.pipe(v.string(), v.parseJson(), schema);
  return {
    async read() {
      const result = v.safeParse(
        fromJson,
        await services().storage.getItem(key),
      );
      return result.success ? result.output : undefined;
    },
    write: value => services().storage.setItem(key, JSON.stringify(value)),
    remove: () => services().storage.removeItem(key),
  };
}
