import type {Messages} from '../messageTypes';

export const invoices = {} as const satisfies Messages;
