import type {Messages} from '../messageTypes';

export const sync = {} as const satisfies Messages;
