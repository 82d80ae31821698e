import type {ErrorList} from '../../errors/errorList';

export const amcErrors = {} as const satisfies ErrorList;
