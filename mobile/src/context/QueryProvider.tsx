import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useDiarySession } from './DiaryContext';
import { useAppStateChange } from '../hooks/app/useAppStateChange';
import { useIsOnline } from '../hooks/app/useIsOnline';

function createQueryClient(): QueryClient {
  // Offline, a request fails at once and its screen offers a retry, while local queries still run.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const session = useDiarySession();
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useAppStateChange((status) => focusManager.setFocused(status === 'active'));

  // Nothing that was fetched for one account is shown to the next.
  useEffect(() => session.state.subscribe(() => void queryClient.resetQueries()), [session, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
