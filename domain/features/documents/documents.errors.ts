import type {ErrorList} from '../../errors/errorList';

export const documentsErrors = {} as const satisfies ErrorList;
