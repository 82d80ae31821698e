import type {ErrorList} from '../../errors/errorList';

export const catalogErrors = {} as const satisfies ErrorList;
