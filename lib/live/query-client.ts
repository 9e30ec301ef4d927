import { ServerError } from '@/lib/sync/server-link';
import { QueryClient } from '@tanstack/react-query';

/** A warehouse's network may have no internet, so calls are always tried. Only a server's own fault is tried twice. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && error instanceof ServerError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
