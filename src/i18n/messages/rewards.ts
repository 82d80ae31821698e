import type {Messages} from '../messageTypes';

export const rewards = {} as const satisfies Messages;
