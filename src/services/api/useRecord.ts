import {
  isPassing,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
} from '@pumpsetu/domain';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Loading} from '../../shared';
import type {ApiCall} from './client';
import type {Call} from './transport';

/** A cached copy stands in while the network fails, but not once the server refuses. */
export function toLoading<Data>(
  query: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & {
    refetch(): Promise<unknown>;
  },
  data: Data | undefined,
): Loading<Data> {
  const {error} = query;
  return {
    data: error && !isPassing(error) ? undefined : data,
    error,
    updatedAt: query.dataUpdatedAt,
    reload: () => query.refetch(),
  };
}

interface RecordOptions {
  /** For a form's starting values: never an older copy, and not refreshed under the user's hands. */
  once?: boolean;
}

/**
 * One GET, shown from the cache at once and refreshed whenever its screen
 * comes into view or something is saved. A null request fetches nothing.
 */
export function useRecord<E extends Endpoint>(
  api: ApiCall<E>,
  request: RequestOf<E> | null,
  {once}: RecordOptions = {},
): Loading<ReplyOf<E>> {
  const focused = useIsFocused();
  const query = useQuery({
    queryKey: [once ? 'once' : 'record', api.endpoint.path, request],
    queryFn: () => api(request as Call<E>),
    enabled: request !== null,
    ...(once ? {gcTime: 0, staleTime: 'static'} : {subscribed: focused}),
  });
  return toLoading(query, query.data);
}
