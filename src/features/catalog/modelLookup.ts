import type {Model} from '@pumpsetu/domain';
import {dotted, type Lookup} from '../../shared';
import {useModels} from './hooks/useCatalogRows';

export const modelLookup: Lookup<Model> = {
  useRows: q => useModels({q}),
  toOption: ({id, name, code, category}) => ({
    value: id,
    label: name,
    detail: dotted(code, category),
  }),
};
