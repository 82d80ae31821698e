import type {Messages} from '../messageTypes';

export const audit = {} as const satisfies Messages;
