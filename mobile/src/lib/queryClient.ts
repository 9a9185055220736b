import { QueryClient } from '@tanstack/react-query';

/** Requests fail at once without a signal: nothing waits unseen, to be sent at a later moment. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
