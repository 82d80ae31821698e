import type {Messages} from '../messageTypes';

export const help = {} as const satisfies Messages;
