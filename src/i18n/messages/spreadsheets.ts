import type {Messages} from '../messageTypes';

export const spreadsheets = {} as const satisfies Messages;
