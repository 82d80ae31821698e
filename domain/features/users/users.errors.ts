import type {ErrorList} from '../../errors/errorList';

export const usersErrors = {} as const satisfies ErrorList;
