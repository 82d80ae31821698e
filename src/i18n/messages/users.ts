import type {Messages} from '../messageTypes';

export const users = {} as const satisfies Messages;
