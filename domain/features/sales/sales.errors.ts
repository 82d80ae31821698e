import type {ErrorList} from '../../errors/errorList';

export const salesErrors = {} as const satisfies ErrorList;
