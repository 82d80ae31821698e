import type {Messages} from '../messageTypes';

export const spares = {} as const satisfies Messages;
