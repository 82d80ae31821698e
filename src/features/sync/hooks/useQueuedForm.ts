import {useState} from 'react';
import {
  createQueuedForm,
  type QueuedForm,
  type QueuedKind,
} from '../../../services/outbox';
import {useOutbox} from './useOutbox';

/**
 * Sends one record through the queue; remount the component for the next one.
 * `queuedId` is the id of a rejected item to edit.
 */
export function useQueuedForm<Kind extends QueuedKind>(
  kind: Kind,
  queuedId?: string,
): QueuedForm<Kind> {
  const outbox = useOutbox();
  const [form] = useState(() => createQueuedForm(outbox, kind, queuedId));
  return form;
}
