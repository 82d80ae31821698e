import type {Messages} from '../messageTypes';

export const pumps = {} as const satisfies Messages;
