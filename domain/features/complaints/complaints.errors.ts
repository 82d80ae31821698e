import type {ErrorList} from '../../errors/errorList';

export const complaintsErrors = {} as const satisfies ErrorList;
