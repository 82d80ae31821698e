import {sql} from 'drizzle-orm';
import type {Db} from '../../../server/src/db/database';
import type {
  models,
  parts,
} from '../../../server/src/features/catalog/catalog.tables';
import {BUILDS, PART_KINDS, SERIES, type Series} from './catalogRanges';
import {createRandomInt, type RandomInt} from './random';

type DemoModel = Omit<typeof models.$inferSelect, 'id' | 'imageUrl'>;
type DemoPart = Omit<typeof parts.$inferSelect, 'id'> & {fits: string[]};

const PART_COUNT = 12_000;
const MOST_FITS = 20;

/** The pump and the part that dev/README.md walks through. */
export const DEMO_MODEL_CODE = 'V6-075-10';
const DEMO_PART_CODE = 'IMP-6014';

/** Returns `count` random elements of `items`, in their original order. */
function sampleItems<Item>(
  items: Item[],
  count: number,
  getRandomInt: RandomInt,
): Item[] {
  let remainingCount = count;
  return items.filter((_, index) => {
    const isSelected = getRandomInt(items.length - index) < remainingCount;
    remainingCount -= Number(isSelected);
    return isSelected;
  });
}

function buildAllModels(series: Series): DemoModel[] {
  const [minStage, maxStage] = series.stages;
  const stages = Array.from(
    {length: maxStage - minStage + 1},
    (_, index) => minStage + index,
  );
  return series.hps.flatMap(hp =>
    stages.flatMap(stage =>
      BUILDS.map(([codeEnd, nameEnd, impeller]) => {
        const phase = hp <= 2 ? 1 : 3;
        const head = stage * series.metresPerStage;
        // At 55% efficiency, one HP lifts 2,500 litres a minute by one metre.
        const flow = Math.ceil((hp * 2500) / head / 5) * 5;
        const power = String(Math.floor(hp * 10)).padStart(3, '0');
        return {
          code: `${series.code}-${power}-${String(stage).padStart(2, '0')}${codeEnd}`,
          name: `${series.name} ${hp}${nameEnd}`,
          hp,
          stage,
          phase,
          category: series.category,
          warrantyMonths:
            series.code === 'SL' ? 60 : codeEnd === '-SS' ? 24 : 12,
          specs: {
            Discharge: `${flow} L/min`,
            Head: `${head} m`,
            Impeller: impeller,
            Outlet: `${flow < 100 ? 32 : flow < 400 ? 50 : flow < 900 ? 65 : 100} mm`,
            'Rated current': `${(hp * (phase === 1 ? 7 : 1.7)).toFixed(1)} A`,
            Voltage: phase === 1 ? '180–240 V' : '350–440 V',
          },
        };
      }),
    ),
  );
}

function sampleModels(series: Series, getRandomInt: RandomInt): DemoModel[] {
  const allModels = buildAllModels(series);
  const fixed = allModels.filter(model => model.code === DEMO_MODEL_CODE);
  const others = allModels.filter(model => model.code !== DEMO_MODEL_CODE);
  return [
    ...fixed,
    ...sampleItems(others, series.modelCount - fixed.length, getRandomInt),
  ].sort((one, other) => (one.code < other.code ? -1 : 1));
}

function buildParts(
  series: Series,
  codes: string[],
  getRandomInt: RandomInt,
): DemoPart[] {
  const allParts = PART_KINDS.flatMap(kind =>
    kind.types.flatMap(type =>
      kind.sizes.map((size, index) => ({
        kind,
        name: `${kind.name}, ${series.code} ${type}, ${size}`,
        relativeSize: index / (kind.sizes.length - 1),
      })),
    ),
  );
  // A borewell part's number starts with its bore: IMP-6014 is for V6.
  const block = Number(series.code[1]) || 5 + SERIES.indexOf(series);
  const counts = new Map<string, number>();

  return sampleItems(allParts, PART_COUNT / SERIES.length, getRandomInt).map(
    ({kind: {prefix, price, hsn}, name, relativeSize}) => {
      const number = (counts.get(prefix) ?? block * 1000) + 1;
      counts.set(prefix, number);
      // A part suits pumps of about the same power, which lie side by side.
      const from = Math.max(0, getRandomInt(codes.length) - MOST_FITS);
      const nearbyCodes = codes.slice(from, from + 2 * MOST_FITS);
      const scale =
        series.dearness * (0.7 + 0.6 * relativeSize + getRandomInt(20) / 100);
      return {
        code: `${prefix}-${number}`,
        name,
        price: Math.ceil((price * scale) / 5) * 5,
        hsn,
        active: getRandomInt(100) > 0,
        fits: sampleItems(
          nearbyCodes,
          5 + getRandomInt(MOST_FITS - 4),
          getRandomInt,
        ),
      };
    },
  );
}

function buildDemoCatalog(): {modelRows: DemoModel[]; partRows: DemoPart[]} {
  const getRandomInt = createRandomInt(20_270_301);
  const modelRows: DemoModel[] = [];
  const partRows = SERIES.flatMap(series => {
    const seriesModels = sampleModels(series, getRandomInt);
    modelRows.push(...seriesModels);
    const codes = seriesModels.map(model => model.code);
    return buildParts(series, codes, getRandomInt);
  });
  const index = modelRows.findIndex(model => model.code === DEMO_MODEL_CODE);
  const impeller = {
    name: 'Impeller, V6 radial',
    price: 500,
    active: true,
    fits: modelRows.slice(index, index + 14).map(model => model.code),
  };
  return {
    modelRows,
    partRows: partRows.map(part =>
      part.code === DEMO_PART_CODE ? {...part, ...impeller} : part,
    ),
  };
}

/** Loads the same 2,500 models and 12,000 parts every time. */
export async function addDemoCatalog(db: Db): Promise<void> {
  const {modelRows, partRows} = buildDemoCatalog();
  const partsJson = JSON.stringify(partRows);
  await db.execute(sql`
    insert into models (code, name, hp, stage, phase, category, warranty_months, specs)
    select * from jsonb_to_recordset(${JSON.stringify(modelRows)}) as model
      (code text, name text, hp numeric, stage int, phase int, category text, "warrantyMonths" int, specs jsonb)`);
  await db.execute(sql`
    insert into parts (code, name, price, hsn, active)
    select * from jsonb_to_recordset(${partsJson}) as part
      (code text, name text, price numeric, hsn text, active boolean)`);
  await db.execute(sql`analyze models, parts`);
  await db.execute(sql`
    insert into part_fits (part_id, model_id)
    select parts.id, models.id
    from jsonb_to_recordset(${partsJson}) as part (code text, fits text[])
    join parts on parts.code = part.code
    cross join unnest(part.fits) as fit (code)
    join models on models.code = fit.code`);
  await db.execute(sql`analyze part_fits`);
}
