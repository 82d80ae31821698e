import type {Messages} from '../messageTypes';

export const amc = {} as const satisfies Messages;
