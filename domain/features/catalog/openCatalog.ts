import {can} from '../../access/permissions';
import type {Role} from '../../access/roles';
import type {Page} from '../../http/paging';
import type {ModelsQuery, PartsQuery} from './catalog.contract';
import type {Model, Part} from './catalog.records';
import {unpackCatalog, type PackedCatalog} from './packedCatalog';
import {createSearch} from './search/searchIndex';

export type RatingFilter = Partial<Pick<Model, 'hp' | 'phase' | 'stage'>>;

/** The whole catalog in memory. The server and the app both answer from one. */
export interface Catalog {
  version: string;
  categories: string[];
  model(id: string): Model | undefined;
  part(id: string): Part | undefined;
  findModels(query: ModelsQuery): Page<Model>;
  findParts(query: PartsQuery): Page<Part>;
  /** The values of one filter that the other two leave some model for. */
  choices(name: keyof RatingFilter, filter: RatingFilter): number[];
}

function isRated(model: Model, {hp, phase, stage}: RatingFilter): boolean {
  return (
    (!hp || model.hp === hp) &&
    (!phase || model.phase === phase) &&
    (!stage || model.stage === stage)
  );
}

/** Only head office's lists hold retired parts. */
export function partsListedFor(role: Role): Pick<PartsQuery, 'active'> {
  return can(role, 'administer') ? {} : {active: true};
}

export function openCatalog(packed: PackedCatalog): Catalog {
  const {models, parts} = unpackCatalog(packed);
  const modelsById = new Map(models.map(model => [model.id, model]));
  const partsById = new Map(parts.map(part => [part.id, part]));
  const searchParts = createSearch(parts, part => part.name);
  const searchModels = createSearch(
    models,
    ({name, category, hp}) => `${name} ${category} ${hp}-hp`,
  );
  const rated = (filter: RatingFilter): Model[] =>
    models.filter(model => isRated(model, filter));

  return {
    version: packed.version,
    categories: [...new Set(models.map(model => model.category))].sort(),
    model: id => modelsById.get(id),
    part: id => partsById.get(id),

    findModels(query) {
      const {partId} = query;
      const fittedModelIds = partId && new Set(partsById.get(partId)?.modelIds);
      return searchModels(query, {
        filter: model =>
          isRated(model, query) &&
          (!fittedModelIds || fittedModelIds.has(model.id)),
      });
    },

    findParts(query) {
      const {hp, phase, stage, modelId, firstForModelId, active} = query;
      const matchingModelIds =
        (hp || phase || stage || modelId) &&
        new Set(
          rated(query)
            .map(model => model.id)
            .filter(id => !modelId || id === modelId),
        );
      return searchParts(query, {
        filter: part =>
          (active === undefined || part.active === active) &&
          (!matchingModelIds ||
            part.modelIds.some(id => matchingModelIds.has(id))),
        isPreferred: firstForModelId
          ? part => part.modelIds.includes(firstForModelId)
          : undefined,
      });
    },

    choices(name, filter) {
      const left = rated({...filter, [name]: undefined});
      return [...new Set(left.map(model => model[name]))].sort(
        (one, other) => one - other,
      );
    },
  };
}
