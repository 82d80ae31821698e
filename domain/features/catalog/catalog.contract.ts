import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';
import {PhotoUrl} from '../media';
import {TaxCode} from '../settings';
import {Model, Part, PHASES} from './catalog.records';
import {PackedCatalog} from './packedCatalog';

export const MAX_SPECS = 50;
export const SpecName = field.text(80);
export const SpecValue = field.text(500);

const Specs = v.pipe(
  v.record(
    SpecName,
    v.pipe(v.union([v.string(), v.number()]), v.transform(String), SpecValue),
  ),
  v.maxEntries(MAX_SPECS),
);

/** Parses a form's name and value rows into `specs`. A duplicate is reported on its `name`. */
export const SpecEntries = v.pipe(
  v.array(v.object({name: SpecName, value: SpecValue})),
  v.rawTransform(({dataset: {value: entries}, addIssue}) => {
    entries.forEach((entry, index) => {
      if (entries.findIndex(({name}) => name === entry.name) < index) {
        addIssue({
          message: packProblem('spec_named_twice'),
          path: [
            {
              type: 'array',
              origin: 'value',
              input: entries,
              key: index,
              value: entry,
            },
            {
              type: 'object',
              origin: 'value',
              input: entry,
              key: 'name',
              value: entry.name,
            },
          ],
        });
      }
    });
    return Object.fromEntries(entries.map(({name, value}) => [name, value]));
  }),
);

/** A code is not here: it is the key by which imports find the record. */
export const ModelInput = v.object({
  name: field.text(200),
  hp: field.decimal(0.01, 9999),
  stage: field.integer(1, 999),
  phase: v.pipe(field.integer(1, 3), v.picklist(PHASES)),
  category: field.name,
  warrantyMonths: field.integer(1, 240),
  specs: Specs,
  imageUrl: field.blankable(PhotoUrl),
});
export type ModelInput = v.InferOutput<typeof ModelInput>;

export const PartInput = v.object({
  name: field.text(200),
  price: field.rupees,
  hsn: field.blankable(TaxCode),
  active: v.boolean(),
  modelIds: v.pipe(v.array(field.id), v.maxLength(10_000)),
});
export type PartInput = v.InferOutput<typeof PartInput>;

const ratingQuery = v.partial(
  v.pick(ModelInput, ['hp', 'phase', 'stage']),
).entries;

const ModelsQuery = v.object({
  ...searchQuery,
  ...ratingQuery,
  partId: v.optional(field.id),
});
export type ModelsQuery = v.InferOutput<typeof ModelsQuery>;

const PartsQuery = v.object({
  ...searchQuery,
  ...ratingQuery,
  modelId: v.optional(field.id),
  /** Lists this model's parts before the others. */
  firstForModelId: v.optional(field.id),
  active: v.optional(field.yesNo),
});
export type PartsQuery = v.InferOutput<typeof PartsQuery>;

export const catalogEndpoints = {
  download: {
    method: 'GET',
    path: '/catalog',
    summary: 'Download the whole catalog, packed; honours If-None-Match',
    access: 'signedIn',
    response: PackedCatalog,
  },
  models: {
    method: 'GET',
    path: '/models',
    summary: 'Search the models, or browse them by name',
    access: 'signedIn',
    query: ModelsQuery,
    response: pageOf(Model),
  },
  model: {
    method: 'GET',
    path: '/models/:id',
    summary: 'Read a model',
    access: 'signedIn',
    params: IdParams,
    response: Model,
  },
  updateModel: {
    method: 'PATCH',
    path: '/models/:id',
    summary: 'Change a model or set its picture',
    access: 'administer',
    params: IdParams,
    body: v.partial(ModelInput),
    response: Model,
  },
  parts: {
    method: 'GET',
    path: '/parts',
    summary: 'Search the parts, or browse them by name',
    access: 'signedIn',
    query: PartsQuery,
    response: pageOf(Part),
  },
  part: {
    method: 'GET',
    path: '/parts/:id',
    summary: 'Read a part',
    access: 'signedIn',
    params: IdParams,
    response: Part,
  },
  updatePart: {
    method: 'PATCH',
    path: '/parts/:id',
    summary: 'Change or retire a part',
    access: 'administer',
    params: IdParams,
    body: v.partial(PartInput),
    response: Part,
  },
} as const satisfies Endpoints;
