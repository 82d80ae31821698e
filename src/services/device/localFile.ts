import {fromByteArray} from 'base64-js';
import * as v from 'valibot';

/** A file on this device. Only `services().files` knows what its `uri` means. */
export const LocalFile = v.object({
  uri: v.string(),
  name: v.string(),
  type: v.string(),
  size: v.number(),
});
export type LocalFile = v.InferOutput<typeof LocalFile>;

/** A file as each platform's FormData takes it. */
export type FormFile = File | {uri: string; name: string; type: string};

/** Bytes in the form that `<Image>` takes on every platform. */
export function toDataUri(type: string, bytes: Uint8Array): string {
  return `data:${type};base64,${fromByteArray(bytes)}`;
}
