import type {Endpoint, Profile, RequestOf} from '@pumpsetu/domain';
import type {ApiCall} from '../api/client';
import type {ItemOf, ListRequest} from '../api/responseCache';

/** Declares how a list is prefetched, and how it is searched and filtered offline. */
export interface OfflineList<E extends Endpoint = Endpoint, Item = object> {
  api: ApiCall<E>;
  /** The disjoint queries to prefetch. Defaults to the unfiltered list. */
  getQueries?(profile: Profile): ListRequest<E>['query'][];
  /** Per query. */
  maxPageCount: number;
  /** Path prefixes of the writes that make this list stale. */
  invalidatedBy: string[];
  /** The texts that the `q` parameter searches. */
  getSearchValues?(item: Item): (string | null | undefined)[];
  /** For each supported query parameter, the value or values that match `item`. */
  getFilterValues?(item: Item): Record<string, unknown>;
  /** A detail endpoint whose response equals the list item, so it needs no request. */
  itemApi?: {endpoint: Endpoint};
}

/** Declares a single response to prefetch. */
export interface OfflineRecord<E extends Endpoint = Endpoint> {
  api: ApiCall<E>;
  getRequest(profile: Profile): RequestOf<E>;
  invalidatedBy: string[];
}

/** Type-checks `list` against its endpoint, then erases the endpoint's type. */
export function defineList<E extends Endpoint>(
  list: OfflineList<E, ItemOf<E>>,
): OfflineList {
  return list as unknown as OfflineList;
}

export function defineRecord<E extends Endpoint>(
  record: OfflineRecord<E>,
): OfflineRecord {
  return record as unknown as OfflineRecord;
}

export function listRequests(
  list: OfflineList,
  profile: Profile,
): ListRequest<Endpoint>[] {
  const queries = list.getQueries?.(profile) ?? [{}];
  return queries.map(query => ({query}) as ListRequest<Endpoint>);
}
