import type {ErrorList} from '../../errors/errorList';

export const syncErrors = {} as const satisfies ErrorList;
