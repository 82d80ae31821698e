import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A request always runs and fails plainly; the screen offers Retry.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      gcTime: 30 * 60_000,
    },
  },
});

/** Marks every query stale and refetches those on screen. */
export async function refreshQueries(): Promise<void> {
  // `invalidateQueries` alone reuses an in-flight first fetch, which may predate the change.
  await queryClient.cancelQueries({
    predicate: ({queryKey: [kind], state}) =>
      (kind === 'record' || kind === 'pages') && state.data === undefined,
  });
  await queryClient.invalidateQueries();
}
