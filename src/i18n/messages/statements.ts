import type {Messages} from '../messageTypes';

export const statements = {} as const satisfies Messages;
