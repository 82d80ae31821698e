import {useEffect} from 'react';
import {queryClient} from '../../../services/api/queryClient';
import {services} from '../../../services/services';
import {showToast} from '../../../shared';

/** Shows the Notifier's messages, where the entry point handed one in. */
export function useNotifier(): void {
  useEffect(() => {
    const {notifier} = services();
    const stopListening = notifier?.onMessage(({text}) => {
      showToast(text);
      queryClient.invalidateQueries();
    });
    notifier?.register();
    return stopListening;
  }, []);
}
