import {
  AppError,
  isTransientError,
  type Endpoint,
  type Endpoints,
  type ReplyOf,
} from '@pumpsetu/domain';
import {mapValues} from 'lodash-es';
import {useSession} from '../session/session.store';
import {refreshQueries} from './queryClient';
import {createHttp, exchange, type Call} from './transport';

export interface ApiCall<E extends Endpoint> {
  (call: Call<E>): Promise<ReplyOf<E>>;
  endpoint: E;
}

const publicHttp = createHttp();
const writeListeners = new Set<(path: string) => void>();

/** Calls `listener` with the path of every write that the server answers. Returns the unsubscribe function. */
export function subscribeToWrites(
  listener: (path: string) => void,
): () => void {
  writeListeners.add(listener);
  return () => writeListeners.delete(listener);
}

function publishWrite({path}: Endpoint): void {
  writeListeners.forEach(listener => listener(path));
  refreshQueries();
}

async function callAsUser<E extends Endpoint>(
  endpoint: E,
  call: Call<E>,
): Promise<ReplyOf<E>> {
  const {client} = useSession.getState();
  if (!client) {
    throw new AppError('not_signed_in');
  }
  const response = exchange(client.http, endpoint, call);
  if (endpoint.method !== 'GET' && !endpoint.upload) {
    response.then(
      () => publishWrite(endpoint),
      // A permanent error suggests that the displayed data is stale too.
      error => isTransientError(error) || publishWrite(endpoint),
    );
  }
  return response;
}

/** Turns a feature's endpoints into typed functions. */
export function connect<All extends Endpoints>(
  endpoints: All,
): {[Name in keyof All]: ApiCall<All[Name]>} {
  return mapValues(endpoints, (endpoint: Endpoint) =>
    Object.assign(
      (call: Call<Endpoint>) =>
        endpoint.access === 'public'
          ? exchange(publicHttp, endpoint, call)
          : callAsUser(endpoint, call),
      {endpoint},
    ),
  ) as unknown as {[Name in keyof All]: ApiCall<All[Name]>};
}
