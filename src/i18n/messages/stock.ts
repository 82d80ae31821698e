import type {Messages} from '../messageTypes';

export const stock = {} as const satisfies Messages;
