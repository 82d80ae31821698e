import type {Messages} from '../messageTypes';

export const warranty = {} as const satisfies Messages;
