import {getTableColumns, sql} from 'drizzle-orm';
import {isDeepStrictEqual} from 'node:util';
import type {Db} from '../../../db/database';
import type {Context} from '../../../http/context';
import {partFits, parts} from '../../catalog/catalog.tables';
import {
  matchDistinctValues,
  findModelIds,
  saveInBatches,
  type Importer,
} from './importer';

/** `modelIds` is sorted, so that equal sets compare equal. */
type PartFields = Omit<typeof parts.$inferSelect, 'id'> & {modelIds: string[]};

async function findParts(
  db: Db,
  codes: string[],
): Promise<Map<string, PartFields>> {
  const rows = await db
    .select({
      ...getTableColumns(parts),
      modelIds: sql<
        string[]
      >`array(select model_id from part_fits where part_id = parts.id order by model_id)`,
    })
    .from(parts)
    .where(matchDistinctValues(parts.code, codes));
  return new Map(rows.map(part => [part.code, part]));
}

async function upsertParts(db: Db, batch: PartFields[]): Promise<void> {
  const {rows} = await db.execute<{id: string; code: string}>(sql`
    insert into parts (code, name, price, hsn, active)
    select * from jsonb_to_recordset(${JSON.stringify(batch)})
      as imported(code text, name text, price numeric, hsn text, active boolean)
    on conflict (code) do update set
      name = excluded.name, price = excluded.price,
      hsn = excluded.hsn, active = excluded.active
    returning id, code`);
  const partIds = new Map(rows.map(({code, id}) => [code, id]));
  const fits = batch.map(({code, modelIds}) => ({
    id: partIds.get(code),
    modelIds,
  }));

  await db
    .delete(partFits)
    .where(matchDistinctValues(partFits.partId, [...partIds.values()]));
  await db.execute(sql`
    insert into part_fits (part_id, model_id)
    select id, unnest("modelIds")
    from jsonb_to_recordset(${JSON.stringify(fits)}) as imported(id uuid, "modelIds" uuid[])`);
}

export function createPartImporter({db}: Context): Importer<'parts'> {
  const changes: PartFields[] = [];
  let storedParts = new Map<string, PartFields>();
  let modelIds = new Map<string, string>();

  return {
    async loadBatch(rows) {
      storedParts = await findParts(
        db,
        rows.map(row => row.code),
      );
      modelIds = await findModelIds(
        db,
        rows.flatMap(row => row.model_codes ?? []),
      );
    },

    planRow({model_codes, hsn, active, ...fields}) {
      const unknownCode = model_codes?.find(code => !modelIds.has(code));
      if (unknownCode) {
        return {
          column: 'model_codes',
          code: 'import_unknown_model',
          details: {code: unknownCode},
        };
      }
      const stored = storedParts.get(fields.code);
      const part: PartFields = {
        hsn: null,
        modelIds: [],
        ...stored,
        ...fields,
        active: active ?? stored?.active ?? true,
      };
      if (hsn !== undefined) {
        part.hsn = hsn;
      }
      if (model_codes !== undefined) {
        part.modelIds = (model_codes ?? [])
          .flatMap(code => modelIds.get(code) ?? [])
          .sort();
      }
      if (isDeepStrictEqual(part, stored)) {
        return 'unchanged';
      }
      changes.push(part);
      return stored ? 'updated' : 'created';
    },

    saveChanges: onProgress =>
      saveInBatches(changes, onProgress, batch => upsertParts(db, batch)),
  };
}
