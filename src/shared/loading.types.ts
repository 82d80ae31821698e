/** A record on its way from the server or the cache. */
export interface Loading<Data> {
  data: Data | undefined;
  /** Why the last try failed. Older data may still be there. */
  error: Error | null;
  /** When `data` was fetched, in epoch milliseconds. It is 0 unless `error` is set. */
  updatedAt: number;
  reload(): Promise<unknown>;
}

export interface LoadingRows<Item> extends Loading<Item[]> {
  /** Identifies the search and filters. When it changes, the list scrolls to the top. */
  filterKey?: string;
  hasMore: boolean;
  loadMore(): void;
}
