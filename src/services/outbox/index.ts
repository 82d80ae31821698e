export {createOutbox, type Outbox} from './outbox.service';
export type {QueuedKind} from './outbox.types';
export {createQueuedForm, type QueuedForm} from './queuedForm';
export {isBlocked, isSendable, type QueuedItem} from './queuedItem';
export type {ItemResult} from './sendItem';
