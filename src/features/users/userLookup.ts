import type {Role, User} from '@pumpsetu/domain';
import {usePages} from '../../services/api';
import {usersApi} from '../../services/api/endpoints/users.api';
import {dotted, type Lookup} from '../../shared';

/** The active users of one role, for head office to pick from. */
export function userLookup(role: Role): Lookup<User> {
  return {
    useRows: q => usePages(usersApi.list, {query: {q, role, active: true}}),
    toOption: ({id, name, branchName, mobile}) => ({
      value: id,
      label: name,
      detail: dotted(branchName, mobile),
    }),
  };
}
