import type {ErrorList} from '../../errors/errorList';

export const payoutsErrors = {} as const satisfies ErrorList;
