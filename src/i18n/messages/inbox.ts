import type {Messages} from '../messageTypes';

export const inbox = {} as const satisfies Messages;
