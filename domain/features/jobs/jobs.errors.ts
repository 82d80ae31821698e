import type {ErrorList} from '../../errors/errorList';

export const jobsErrors = {} as const satisfies ErrorList;
