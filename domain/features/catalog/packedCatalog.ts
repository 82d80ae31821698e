// The catalog as it travels and is stored: column by column, since like values
// compress best side by side, and in browsing order, so that no phone sorts it.
import * as v from 'valibot';
import {
  PHASES,
  withWarrantySpec,
  type Model,
  type Part,
} from './catalog.records';

const Texts = v.array(v.string());
const Numbers = v.array(v.number());
const TextsOrNulls = v.array(v.nullable(v.string()));

export const PackedCatalog = v.object({
  /** Changes with the content. It is the download's ETag. */
  version: v.string(),
  models: v.object({
    id: Texts,
    code: Texts,
    name: Texts,
    hp: Numbers,
    stage: Numbers,
    phase: v.array(v.picklist(PHASES)),
    category: Texts,
    warrantyMonths: Numbers,
    specs: v.array(v.record(v.string(), v.string())),
    imageUrl: TextsOrNulls,
  }),
  parts: v.object({
    id: Texts,
    code: Texts,
    name: Texts,
    price: Numbers,
    hsn: TextsOrNulls,
    active: v.array(v.boolean()),
    /** Each part's model indexes, encoded by `encodeIndexes` and separated by spaces. */
    fits: v.string(),
  }),
});
export type PackedCatalog = v.InferOutput<typeof PackedCatalog>;

type PackedColumns = Omit<PackedCatalog, 'version'>;
type Columns<Row> = {[Name in keyof Row]: Row[Name][]};
type Labels = Columns<Pick<Part, 'id' | 'code' | 'name'>>;

interface CatalogRows {
  models: Model[];
  parts: Part[];
}

const RADIX = 36;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Each text becomes one digit, for the letters that it shares with the last, and the rest. */
function dropSharedStarts(texts: string[]): string[] {
  return texts.map((text, row) => {
    const last = texts[row - 1] ?? '';
    const most = Math.min(text.length, RADIX - 1);
    let shared = 0;
    while (shared < most && text[shared] === last[shared]) {
      shared++;
    }
    return shared.toString(RADIX) + text.slice(shared);
  });
}

function restoreSharedStarts(texts: string[]): string[] {
  let last = '';
  return texts.map(text => {
    last = last.slice(0, parseInt(text.charAt(0), RADIX)) + text.slice(1);
    return last;
  });
}

function recode(
  {id, code, name}: Labels,
  change: (texts: string[]) => string[],
): Labels {
  return {id: change(id), code: change(code), name: change(name)};
}

/**
 * Delta-encodes `indexes`. Each delta is its quotient by 26 in decimal (omitted
 * when 0), then its remainder as a letter, which also terminates it.
 */
function encodeIndexes(indexes: number[]): string {
  const sorted = [...indexes].sort((a, b) => a - b);
  return sorted
    .map((index, position) => {
      const delta = index - (sorted[position - 1] ?? 0);
      const quotient = Math.floor(delta / LETTERS.length);
      return `${quotient || ''}${LETTERS.charAt(delta % LETTERS.length)}`;
    })
    .join('');
}

function decodeIndexes(encoded: string): number[] {
  let index = 0;
  return (encoded.match(/\d*[a-z]/g) ?? []).map(token => {
    const quotient = Number(token.slice(0, -1));
    index += quotient * LETTERS.length + LETTERS.indexOf(token.slice(-1));
    return index;
  });
}

function toColumns<Row>(
  rows: Row[],
  names: Record<keyof Row, unknown>,
): Columns<Row> {
  return Object.fromEntries(
    (Object.keys(names) as (keyof Row)[]).map(name => [
      name,
      rows.map(row => row[name]),
    ]),
  ) as Columns<Row>;
}

function toRows<Row extends {id: string}>(columns: Columns<Row>): Row[] {
  const names = Object.keys(columns) as (keyof Row)[];
  return columns.id.map((_, at) => {
    const row: Partial<Row> = {};
    for (const name of names) {
      row[name] = columns[name][at];
    }
    return row as Row;
  });
}

export function packCatalog(rows: CatalogRows): PackedColumns {
  const indexByModelId = new Map(rows.models.map(({id}, index) => [id, index]));
  const models = toColumns(rows.models, PackedCatalog.entries.models.entries);
  const parts = toColumns<Omit<Part, 'modelIds'>>(
    rows.parts,
    v.omit(PackedCatalog.entries.parts, ['fits']).entries,
  );
  const fits = rows.parts
    .map(part =>
      encodeIndexes(part.modelIds.flatMap(id => indexByModelId.get(id) ?? [])),
    )
    .join(' ');
  return {
    models: {...models, ...recode(models, dropSharedStarts)},
    parts: {...parts, ...recode(parts, dropSharedStarts), fits},
  };
}

export function unpackCatalog({
  models,
  parts: {fits, ...parts},
}: PackedColumns): CatalogRows {
  const modelLabels = recode(models, restoreSharedStarts);
  return {
    models: toRows<Model>({...models, ...modelLabels}).map(withWarrantySpec),
    parts: toRows<Part>({
      ...parts,
      ...recode(parts, restoreSharedStarts),
      modelIds: fits
        .split(' ')
        .map(encoded =>
          decodeIndexes(encoded).map(index => modelLabels.id[index] ?? ''),
        ),
    }),
  };
}
