import {found} from '@pumpsetu/domain';
import {openDB, type DBSchema, type IDBPDatabase} from 'idb';
import uuid from 'react-native-uuid';
import type {Files} from '../device.types';
import {toDataUri, type LocalFile} from '../localFile';
import {chooseFiles} from './chooseFiles';

// Not Blobs, which Safari cannot store in a private window.
interface KeptFiles extends DBSchema {
  bytes: {key: string; value: ArrayBuffer};
}

// The browser reads a download's bytes some time after the click.
const DOWNLOAD_GRACE_MS = 60_000;

const inMemory = new Map<string, Blob>();

/** A LocalFile that lasts until the page is closed. */
export function holdInMemory(blob: Blob, name: string): LocalFile {
  const uri = `picked:${uuid.v4()}`;
  inMemory.set(uri, blob);
  return {uri, name, type: blob.type, size: blob.size};
}

async function withKeptFiles<Result>(
  work: (db: IDBPDatabase<KeptFiles>) => Promise<Result>,
): Promise<Result> {
  const db = await openDB<KeptFiles>('pumpsetu-files', 1, {
    upgrade: created => created.createObjectStore('bytes'),
  });
  return work(db).finally(() => db.close());
}

async function readBytes({uri}: LocalFile): Promise<ArrayBuffer> {
  const reading =
    inMemory.get(uri)?.arrayBuffer() ??
    withKeptFiles(db => db.get('bytes', uri));
  return found(await reading, 'file_missing');
}

export const browserFiles: Files = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles({accept: '.csv,.tsv,.txt,.xls,.xlsx'});
    // A copy, so that what is imported is what was previewed, even if Excel saves in between.
    return (
      file &&
      holdInMemory(
        new Blob([await file.arrayBuffer()], {type: file.type}),
        file.name,
      )
    );
  },

  async keep(file) {
    const bytes = await readBytes(file);
    const uri = `kept:${uuid.v4()}`;
    await withKeptFiles(db => db.put('bytes', bytes, uri));
    return {...file, uri};
  },

  discard: ({uri}) => withKeptFiles(db => db.delete('bytes', uri)),

  toFormFile: async file =>
    new File([await readBytes(file)], file.name, {type: file.type}),

  toImageUri: async file =>
    toDataUri(file.type, new Uint8Array(await readBytes(file))),

  async deliver({name, type, bytes}) {
    const href = URL.createObjectURL(new Blob([bytes as BlobPart], {type}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },
};
