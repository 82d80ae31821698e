import type {Messages} from '../messageTypes';

export const imports = {} as const satisfies Messages;
