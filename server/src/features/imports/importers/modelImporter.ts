import {
  DEFAULT_WARRANTY_MONTHS,
  MAX_SPECS,
  type ImportValues,
} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {isDeepStrictEqual} from 'node:util';
import type {Db} from '../../../db/database';
import type {Context} from '../../../http/context';
import {models} from '../../catalog/catalog.tables';
import {matchDistinctValues, saveInBatches, type Importer} from './importer';

type ModelFields = Omit<typeof models.$inferSelect, 'id' | 'imageUrl'>;
type Specs = ModelFields['specs'];

/** A column replaces the stored spec of its name, ignoring case; an empty cell removes it. */
function mergeSpecs(
  stored: Specs = {},
  imported: ImportValues<'models'>['specs'] = {},
): Specs {
  const importedNames = Object.keys(imported).map(name => name.toLowerCase());
  return Object.fromEntries([
    ...Object.entries(stored).filter(
      ([name]) => !importedNames.includes(name.toLowerCase()),
    ),
    ...Object.entries(imported).flatMap(([name, value]) =>
      value ? [[name, value]] : [],
    ),
  ]);
}

async function upsertModels(db: Db, batch: ModelFields[]): Promise<void> {
  await db.execute(sql`
    insert into models (code, name, hp, stage, phase, category, warranty_months, specs)
    select * from jsonb_to_recordset(${JSON.stringify(batch)}) as imported(
      code text, name text, hp numeric, stage int, phase int, category text,
      "warrantyMonths" int, specs jsonb)
    on conflict (code) do update set
      name = excluded.name, hp = excluded.hp, stage = excluded.stage,
      phase = excluded.phase, category = excluded.category,
      warranty_months = excluded.warranty_months, specs = excluded.specs`);
}

export function createModelImporter({db}: Context): Importer<'models'> {
  const changes: ModelFields[] = [];
  let storedModels = new Map<string, ModelFields>();

  return {
    async loadBatch(rows) {
      const stored = await db
        .select()
        .from(models)
        .where(
          matchDistinctValues(
            models.code,
            rows.map(row => row.code),
          ),
        );
      storedModels = new Map(stored.map(model => [model.code, model]));
    },

    planRow({warranty_months, specs, ...fields}) {
      const stored = storedModels.get(fields.code);
      const model = {
        ...stored,
        ...fields,
        warrantyMonths:
          warranty_months ?? stored?.warrantyMonths ?? DEFAULT_WARRANTY_MONTHS,
        specs: mergeSpecs(stored?.specs, specs),
      };
      if (Object.keys(model.specs).length > MAX_SPECS) {
        return {
          column: 'code',
          code: 'import_too_many_specs',
          details: {limit: MAX_SPECS},
        };
      }
      if (isDeepStrictEqual(model, stored)) {
        return 'unchanged';
      }
      changes.push(model);
      return stored ? 'updated' : 'created';
    },

    saveChanges: onProgress =>
      saveInBatches(changes, onProgress, batch => upsertModels(db, batch)),
  };
}
