import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {RefreshControl, type ViewProps} from 'react-native';
import {useAction} from '../../hooks/useAction';

/**
 * Refetches the active queries, which are those of the focused screen.
 * On Android, ScrollView passes its own `style` and `children` as `props`.
 */
export function QueryRefreshControl(props: ViewProps): ReactElement {
  const queryClient = useQueryClient();
  const refresh = useAction(() => queryClient.refetchQueries({type: 'active'}));
  return (
    <RefreshControl
      {...props}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
    />
  );
}
