import type {ErrorList} from '../../errors/errorList';

export const correctionsErrors = {} as const satisfies ErrorList;
