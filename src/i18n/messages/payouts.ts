import type {Messages} from '../messageTypes';

export const payouts = {} as const satisfies Messages;
