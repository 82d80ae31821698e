import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {subscribeToSyncTriggers} from '../../../services/api/connection';
import {refreshQueries} from '../../../services/api/queryClient';
import {createOutbox, type Outbox} from '../../../services/outbox';
import {services} from '../../../services/services';
import {useProfile, useSession} from '../../../services/session';
import {OutboxContext} from '../hooks/useOutbox';
import {useResultToast} from '../hooks/useResultToast';

interface OutboxProviderProps {
  children: ReactNode;
}

/** Loads the signed-in user's queue before rendering `children`, and flushes it on every sync trigger. */
export function OutboxProvider({
  children,
}: OutboxProviderProps): ReactElement | null {
  const userId = useProfile().id;
  const signal = useSession(session => session.client?.signal);
  const showResult = useEffectEvent(useResultToast());
  const [loadedOutbox, setLoadedOutbox] = useState<Outbox>();

  useEffect(() => {
    if (!signal) {
      return undefined;
    }
    const outbox = createOutbox(userId, signal, result => showResult(result));
    outbox.loadItems().then(() => setLoadedOutbox(outbox));
    const unsubscribeTabs = services().tabs?.subscribeToChanges(
      'outbox',
      () => {
        outbox.loadItems();
        // The other tab may have sent an item that belongs in a list shown here.
        refreshQueries();
      },
    );
    const unsubscribeTriggers = subscribeToSyncTriggers(outbox.flushQueue);
    return () => {
      unsubscribeTabs?.();
      unsubscribeTriggers();
    };
  }, [userId, signal]);

  return loadedOutbox ? (
    <OutboxContext value={loadedOutbox}>{children}</OutboxContext>
  ) : null;
}
