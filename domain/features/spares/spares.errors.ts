import type {ErrorList} from '../../errors/errorList';

export const sparesErrors = {} as const satisfies ErrorList;
