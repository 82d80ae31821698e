import {
  openCatalog,
  packCatalog,
  type Model,
  type Part,
} from '@pumpsetu/domain';

/** Builds a model whose `id` equals its `code`. */
export function buildModel(
  code: string,
  overrides: Partial<Model> = {},
): Model {
  return {
    id: code,
    code,
    name: 'V6 Borewell',
    hp: 7.5,
    stage: 10,
    phase: 3,
    category: 'Borewell',
    warrantyMonths: 12,
    specs: {},
    imageUrl: null,
    ...overrides,
  };
}

/** Builds a part whose `id` equals its `code`. */
export function buildPart(
  code: string,
  name: string,
  overrides: Partial<Part> = {},
): Part {
  return {
    id: code,
    code,
    name,
    modelIds: [],
    price: 500,
    hsn: null,
    active: true,
    ...overrides,
  };
}

/** Packs the records, serializes them as UTF-8 JSON and opens the result, as a download does. */
export function buildCatalog({
  models = [],
  parts = [],
}: {
  models?: Model[];
  parts?: Part[];
}) {
  const bytes = Buffer.from(
    JSON.stringify({version: '1', ...packCatalog({models, parts})}),
  );
  return openCatalog(JSON.parse(bytes.toString()));
}
