import type {ErrorList} from '../../errors/errorList';

export const rewardsErrors = {} as const satisfies ErrorList;
