import type {ErrorList} from '../../errors/errorList';

export const exportsErrors = {} as const satisfies ErrorList;
