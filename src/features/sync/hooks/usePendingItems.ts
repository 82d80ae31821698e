import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {QueuedItem, QueuedKind} from '../../../services/outbox';
import {useOutbox} from './useOutbox';

/** The user's pending and rejected items of `kinds` (default: all), oldest first. */
export function usePendingItems(kinds?: readonly QueuedKind[]): QueuedItem[] {
  return useStore(
    useOutbox().store,
    useShallow(({items, submittingId}) =>
      items.filter(
        ({id, kind}) => id !== submittingId && (!kinds || kinds.includes(kind)),
      ),
    ),
  );
}
