import type {ErrorList} from '../../errors/errorList';

export const importsErrors = {} as const satisfies ErrorList;
