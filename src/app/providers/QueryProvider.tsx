import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { subscribeToResumeOrReconnect } from '../../shared/device';
import type { Container } from '../../shared/di';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the device's copy first, so they run offline too. The API client does the retrying.
      queries: { staleTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ container, children }: PropsWithChildren<{ container: Container }>): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      subscribeToResumeOrReconnect(container, () =>
        queryClient.invalidateQueries({ predicate: query => query.state.status === 'error' }),
      ),
    [container, queryClient],
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
