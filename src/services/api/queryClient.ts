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
