import type {Messages} from '../messageTypes';

export const approvals = {} as const satisfies Messages;
