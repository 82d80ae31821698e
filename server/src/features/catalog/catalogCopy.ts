import {
  openCatalog,
  packCatalog,
  type Catalog,
  type PackedCatalog,
} from '@pumpsetu/domain';
import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {constants, gzip} from 'node:zlib';
import {batchReads} from '../../db/batchReads';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import {onlyRow} from '../../db/queries';
import {catalogState, models, parts} from './catalog.tables';
import {partColumns} from './partColumns';

export interface CatalogCopy {
  catalog: Catalog;
  download: {json: Buffer; gzipped: Buffer};
}

const selectStamp = prepared('catalog_stamp', db =>
  db.select().from(catalogState),
);

const readStamp = batchReads(async (db, keys: readonly 'stamp'[]) => {
  const {stamp} = await onlyRow(selectStamp(db).execute());
  return keys.map(() => stamp);
});

const copies = new WeakMap<Db, {stamp: string; copy: Promise<CatalogCopy>}>();

// Numeric, so that "V6 Borewell 7.5" comes before "V6 Borewell 10".
const {compare} = new Intl.Collator('en', {numeric: true});

/** A tab sorts before a space, so "Impeller, V6" comes before "Impeller nut". */
function sortKey(name: string): string {
  return name.replace(',', '\t');
}

function byName<Item extends {name: string; code: string}>(
  items: Item[],
): Item[] {
  return items.sort(
    (one, other) =>
      compare(sortKey(one.name), sortKey(other.name)) ||
      (one.code < other.code ? -1 : 1),
  );
}

async function readPacked(db: Db): Promise<PackedCatalog> {
  // Parts first, so that every model that they fit is among those read next.
  const partRows = byName(await db.select(partColumns).from(parts));
  const modelRows = byName(await db.select().from(models));
  const columns = packCatalog({models: modelRows, parts: partRows});
  // Of the content, so that a write that changed nothing costs the phones no download.
  const version = createHash('sha256')
    .update(JSON.stringify(columns))
    .digest('base64url');
  return {version, ...columns};
}

async function readCopy(db: Db): Promise<CatalogCopy> {
  const packed = await readPacked(db);
  const json = Buffer.from(JSON.stringify(packed));
  const gzipped = await promisify(gzip)(json, {
    level: constants.Z_BEST_COMPRESSION,
    strategy: constants.Z_FILTERED,
  });
  return {catalog: openCatalog(packed), download: {json, gzipped}};
}

/** This process's copy of the catalog, read again if anyone has written to it since. */
export async function getCurrentCatalog(db: Db): Promise<CatalogCopy> {
  const stamp = await readStamp(db, 'stamp');
  const held = copies.get(db);
  if (held?.stamp === stamp) {
    return held.copy;
  }
  const copy = readCopy(db);
  copies.set(db, {stamp, copy});
  copy.catch(() => copies.delete(db));
  return copy;
}
