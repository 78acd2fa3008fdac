import { QueryClient } from '@tanstack/react-query';

/** The cache for what screens read from the server. Searches stream through their own store. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * 60_000,
      // A refusal would only be refused again.
      retry: (failures, error) => failures < 2 && !(error.status >= 400 && error.status < 500),
    },
    // Offline, an action should fail where the traveller can see it, not wait in a queue.
    mutations: { networkMode: 'always' },
  },
});
