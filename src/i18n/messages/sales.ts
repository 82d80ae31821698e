import type {Messages} from '../messageTypes';

export const sales = {} as const satisfies Messages;
