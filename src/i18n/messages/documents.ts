import type {Messages} from '../messageTypes';

export const documents = {} as const satisfies Messages;
