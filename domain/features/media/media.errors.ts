import type {ErrorList} from '../../errors/errorList';

export const mediaErrors = {} as const satisfies ErrorList;
