import type {Messages} from '../messageTypes';

export const reports = {} as const satisfies Messages;
