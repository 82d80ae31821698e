import type {Messages} from '../messageTypes';

export const jobs = {} as const satisfies Messages;
