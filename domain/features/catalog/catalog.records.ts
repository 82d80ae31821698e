import * as v from 'valibot';

export const PHASES = [1, 3] as const;

export const DEFAULT_WARRANTY_MONTHS = 12;

export const Model = v.object({
  id: v.string(),
  code: v.string(),
  name: v.string(),
  hp: v.number(),
  stage: v.number(),
  phase: v.picklist(PHASES),
  category: v.string(),
  warrantyMonths: v.number(),
  /** Holds `warrantyMonths` too. */
  specs: v.record(v.string(), v.string()),
  imageUrl: v.nullable(v.string()),
});
export type Model = v.InferOutput<typeof Model>;

export const Part = v.object({
  id: v.string(),
  code: v.string(),
  name: v.string(),
  modelIds: v.array(v.string()),
  price: v.number(),
  hsn: v.nullable(v.string()),
  /** False once the part is retired. */
  active: v.boolean(),
});
export type Part = v.InferOutput<typeof Part>;

export const WARRANTY_SPEC = 'warrantyMonths';

/** A stored model as the API gives it. */
export function withWarrantySpec(model: Model): Model {
  return {
    ...model,
    specs: {...model.specs, [WARRANTY_SPEC]: String(model.warrantyMonths)},
  };
}

/** The specs that head office named itself, in order of name. */
export function namedSpecs(specs: Model['specs']): [string, string][] {
  return Object.entries(specs)
    .filter(([name]) => name !== WARRANTY_SPEC)
    .sort(([one], [other]) => (one < other ? -1 : 1));
}
