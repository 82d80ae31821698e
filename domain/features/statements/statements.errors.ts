import type {ErrorList} from '../../errors/errorList';

export const statementsErrors = {} as const satisfies ErrorList;
