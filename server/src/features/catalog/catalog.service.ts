import {
  fieldError,
  found,
  ModelInput,
  namedSpecs,
  parseInput,
  WARRANTY_SPEC,
  withWarrantySpec,
  type Model,
  type Part,
  type PartInput,
} from '@pumpsetu/domain';
import {eq, inArray} from 'drizzle-orm';
import * as v from 'valibot';
import type {Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {recordChange} from '../audit/recordChange';
import {attachPhotos} from '../media/attachPhotos';
import {catalogState, models, partFits, parts} from './catalog.tables';
import {partColumns} from './partColumns';

const WarrantyInSpecs = v.object({
  specs: v.optional(v.partial(v.pick(ModelInput, [WARRANTY_SPEC]))),
});

/** Waits for other writers, so that the change log's "before" is true. */
async function lockCatalog(db: Db): Promise<void> {
  await db.select().from(catalogState).for('update');
}

export async function updateModel(
  context: Context,
  id: string,
  input: Partial<ModelInput>,
): Promise<Model> {
  const {db} = context;
  const changes = {
    ...parseInput(WarrantyInSpecs, input).specs,
    ...input,
    specs: input.specs && Object.fromEntries(namedSpecs(input.specs)),
  };
  await lockCatalog(db);
  const [stored] = await db.select().from(models).where(eq(models.id, id));
  const before = found(stored);
  if (changes.imageUrl) {
    await attachPhotos(
      context,
      [changes.imageUrl],
      {kind: 'model', id},
      'imageUrl',
    );
  }
  const after = await onlyRow(
    db
      .update(models)
      .set({...changes, id})
      .where(eq(models.id, id))
      .returning(),
  );
  await recordChange(context, {
    subject: 'model',
    label: `${after.code} ${after.name}`,
    before,
    after,
  });
  return withWarrantySpec(after);
}

async function readPart(db: Db, id: string): Promise<Part> {
  const [part] = await db
    .select(partColumns)
    .from(parts)
    .where(eq(parts.id, id));
  return found(part);
}

async function codesOfModels(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .select({code: models.code})
    .from(models)
    .where(inArray(models.id, ids))
    .orderBy(models.code);
  return rows.map(row => row.code);
}

async function replaceFits(
  db: Db,
  partId: string,
  modelIds: string[],
): Promise<void> {
  if ((await codesOfModels(db, modelIds)).length < modelIds.length) {
    throw fieldError('modelIds', 'fitted_model_unknown');
  }
  await db.delete(partFits).where(eq(partFits.partId, partId));
  if (modelIds.length > 0) {
    await db
      .insert(partFits)
      .values(modelIds.map(modelId => ({partId, modelId})));
  }
}

async function forChangeLog(
  db: Db,
  {modelIds, ...part}: Part,
): Promise<Record<string, unknown>> {
  return {...part, models: (await codesOfModels(db, modelIds)).join(', ')};
}

export async function updatePart(
  context: Context,
  id: string,
  {modelIds, ...changes}: Partial<PartInput>,
): Promise<Part> {
  const {db} = context;
  await lockCatalog(db);
  const before = await readPart(db, id);
  await db
    .update(parts)
    .set({...changes, id})
    .where(eq(parts.id, id));
  if (modelIds) {
    await replaceFits(db, id, [...new Set(modelIds)]);
  }
  const after = await readPart(db, id);
  await recordChange(context, {
    subject: 'part',
    label: `${after.code} ${after.name}`,
    before: await forChangeLog(db, before),
    after: await forChangeLog(db, after),
  });
  return after;
}
