import {
  AppError,
  isTransientError,
  type Endpoint,
  type Endpoints,
  type ReplyOf,
} from '@pumpsetu/domain';
import {mapValues} from 'lodash-es';
import {useSession} from '../session/session.store';
import {queryClient} from './queryClient';
import {createHttp, exchange, type Call} from './transport';

export interface ApiCall<E extends Endpoint> {
  (call: Call<E>): Promise<ReplyOf<E>>;
  endpoint: E;
}

const publicHttp = createHttp();

async function callAsUser<E extends Endpoint>(
  endpoint: E,
  call: Call<E>,
): Promise<ReplyOf<E>> {
  const {client} = useSession.getState();
  if (!client) {
    throw new AppError('not_signed_in');
  }
  const reply = exchange(client.http, endpoint, call);
  if (endpoint.method !== 'GET' && !endpoint.upload) {
    // A write outdates what is on screen, and so does the news that it was refused.
    reply
      .then(
        () => true,
        error => !isTransientError(error),
      )
      .then(answered =>
        answered ? queryClient.invalidateQueries() : undefined,
      );
  }
  return reply;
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
