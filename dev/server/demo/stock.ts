import type {SerialStatus} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import {onlyRow} from '../../../server/src/db/queries';
import {models} from '../../../server/src/features/catalog/catalog.tables';
import {serials} from '../../../server/src/features/pumps/pumps.tables';
import {DEMO_MODEL_CODE} from './catalog';
import type {DemoContext} from './demoContext';
import {getCyclicItem} from './random';
import type {Territory} from './users';

export interface DemoPump {
  serial: string;
  modelId: string;
  territory: Territory;
  /** Part of the one batch that fails often, which the quality report shows. */
  isFaulty: boolean;
}

type SerialRow = typeof serials.$inferInsert;

const SOLD_PER_DEALER = 70;
const IN_STOCK_PER_DEALER = 38;
const DISPATCHED_PER_DEALER = 12;
const FACTORY_STOCK_COUNT = 300;
const NEW_DEALER_STOCK_COUNT = 10;
const MODEL_SAMPLING_INTERVAL = 230;
const MIN_AGE_DAYS = 760;

/** Inserts every serial and returns the pumps that the demo goes on to sell. */
export async function addDemoStock(context: DemoContext): Promise<DemoPump[]> {
  const {db, getDay, getRandomInt, newDealer, territories} = context;
  const demoModel = await onlyRow(
    db.select().from(models).where(eq(models.code, DEMO_MODEL_CODE)),
  );
  const allModels = await db
    .select({id: models.id})
    .from(models)
    .orderBy(models.code);
  const popularModels = [
    demoModel,
    ...allModels.filter((_, index) => index % MODEL_SAMPLING_INTERVAL === 100),
  ];
  const faultyBatch = {
    modelId: getCyclicItem(popularModels, 5).id,
    mfgDate: getDay(MIN_AGE_DAYS + 60),
  };
  const rows: SerialRow[] = [];

  function addRows(
    count: number,
    status: SerialStatus,
    overrides: Partial<SerialRow>,
  ): SerialRow[] {
    const added = Array.from({length: count}, (_, index) => ({
      serial: `PSA${String(rows.length + index + 1).padStart(6, '0')}`,
      modelId: getCyclicItem(popularModels, getRandomInt(popularModels.length))
        .id,
      mfgDate: getDay(MIN_AGE_DAYS + getRandomInt(180)),
      status,
      ...overrides,
    }));
    rows.push(...added);
    return added;
  }

  addRows(NEW_DEALER_STOCK_COUNT, 'with_dealer', {
    dealerId: newDealer.id,
    modelId: demoModel.id,
  });
  const pumps = territories.flatMap(territory => {
    const dealerId = territory.dealer.id;
    addRows(IN_STOCK_PER_DEALER, 'with_dealer', {dealerId});
    addRows(DISPATCHED_PER_DEALER, 'in_stock', {dealerId});
    const soundRows = addRows(SOLD_PER_DEALER, 'with_dealer', {dealerId});
    const faultyRows = addRows(7, 'with_dealer', {dealerId, ...faultyBatch});
    return [...soundRows, ...faultyRows].map(row => ({
      serial: row.serial,
      modelId: row.modelId,
      territory,
      isFaulty: faultyRows.includes(row),
    }));
  });
  addRows(FACTORY_STOCK_COUNT, 'in_stock', {});
  await db.insert(serials).values(rows);
  return pumps;
}
