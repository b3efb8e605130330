import { QueryClient } from '@tanstack/react-query';

const UNUSED_QUERY_LIFETIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // All data is local: `networkMode` keeps queries and saves running in airplane mode.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        throwOnError: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
