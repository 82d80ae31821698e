import type {Messages} from '../messageTypes';

export const news = {} as const satisfies Messages;
