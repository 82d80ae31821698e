import type {Messages} from '../messageTypes';

export const scan = {} as const satisfies Messages;
