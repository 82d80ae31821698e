import type {Branch} from '@pumpsetu/domain';
import {usePages} from '../../services/api';
import {branchesApi} from '../../services/api/endpoints/branches.api';
import type {Lookup} from '../../shared';

export const branchLookup: Lookup<Branch> = {
  useRows: q => usePages(branchesApi.list, {query: {q}}),
  toOption: ({id, name, address}) => ({
    value: id,
    label: name,
    detail: address,
  }),
};
