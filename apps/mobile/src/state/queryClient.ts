import { QueryClient } from '@tanstack/react-query';

// Phones report "offline" on networks that work, so a request is always tried and its failure shown.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
