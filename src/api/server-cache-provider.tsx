import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { subscribeToForeground, subscribeToReconnect } from '@/services/app-events';
import { CATALOG_QUERY_KEY } from './catalog';
import { createCatalogPersister } from './catalog-persister';

// A query whose refresh failed still has its data, and the default filter would drop it from storage.
function shouldDehydrateQuery(query: Query): boolean {
  return query.queryKey[0] === CATALOG_QUERY_KEY && query.state.data !== undefined;
}

const persistOptions = {
  persister: createCatalogPersister(AsyncStorage),
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery },
};

function createServerQueryClient(): QueryClient {
  // The network state only triggers retries. It never blocks a request.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}

/** Provides the query client for server reads. It persists the public catalog and nothing of the member's. */
export function ServerCacheProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createServerQueryClient);

  useEffect(() => {
    const refetchStaleQueries = () => void queryClient.refetchQueries({ type: 'active', stale: true });
    const subscriptions = [subscribeToForeground(refetchStaleQueries), subscribeToReconnect(refetchStaleQueries)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
