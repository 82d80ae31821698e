import {useEffect} from 'react';
import {refreshQueries} from '../../../services/api/queryClient';
import {services} from '../../../services/services';
import {showToast} from '../../../shared';

/** Shows the Notifier's messages, if the entry point injected a Notifier. */
export function useNotifier(): void {
  useEffect(() => {
    const {notifier} = services();
    const unsubscribe = notifier?.onMessage(({text}) => {
      showToast(text);
      refreshQueries();
    });
    notifier?.register();
    return unsubscribe;
  }, []);
}
