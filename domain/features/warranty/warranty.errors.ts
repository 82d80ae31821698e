import type {ErrorList} from '../../errors/errorList';

export const warrantyErrors = {} as const satisfies ErrorList;
