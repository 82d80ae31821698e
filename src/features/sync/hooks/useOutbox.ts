import {createContext, useContext} from 'react';
import type {Outbox} from '../../../services/outbox';

export const OutboxContext = createContext<Outbox | undefined>(undefined);

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (!outbox) {
    throw new Error('useOutbox must be called inside OutboxProvider');
  }
  return outbox;
}
