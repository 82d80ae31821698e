import type {Messages} from '../messageTypes';

export const catalog = {} as const satisfies Messages;
