import type {Messages} from '../messageTypes';

export const media = {} as const satisfies Messages;
