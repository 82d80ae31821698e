import type {Messages} from '../messageTypes';

export const flags = {} as const satisfies Messages;
