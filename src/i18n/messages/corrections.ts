import type {Messages} from '../messageTypes';

export const corrections = {} as const satisfies Messages;
