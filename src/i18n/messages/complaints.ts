import type {Messages} from '../messageTypes';

export const complaints = {} as const satisfies Messages;
