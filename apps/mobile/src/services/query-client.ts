import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // A server on the LAN is reachable while the system reports no internet connection.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}
