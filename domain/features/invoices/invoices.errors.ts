import type {ErrorList} from '../../errors/errorList';

export const invoicesErrors = {} as const satisfies ErrorList;
