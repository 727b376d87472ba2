import { keepPreviousData, QueryClient, useQuery } from '@tanstack/react-query';
import type { Database } from '@/database/database';
import type { Store, Topic } from '@/database/store';
import { useAccount } from './use-account';

type StoreQueryOptions<Data> = {
  /** Names the query and every argument of `read`. */
  key: unknown[];
  /** What `read` depends on. A local write or a pull that changes one of these runs it again. */
  topics: Topic[];
  read: (database: Database) => Promise<Data>;
  isEnabled?: boolean;
  /** Shows the previous key's data while the next loads, for a pager that would otherwise flash its skeleton. */
  keepsPreviousData?: boolean;
  /** Reads again on each mount, for a query that leaves out a topic which changes too often. */
  isDiscardedOnUnmount?: boolean;
};

/** Reads SQLite and stays current. Returns undefined while loading. A read error goes to the error boundary. */
export function useStoreQuery<Data>(options: StoreQueryOptions<Data>): Data | undefined {
  const { store, storeQueryClient } = useAccount();
  const { data } = useQuery(
    {
      queryKey: [Object.fromEntries(options.topics.map((topic) => [topic, true])), ...options.key],
      queryFn: () => options.read(store.database),
      enabled: options.isEnabled ?? true,
      gcTime: options.isDiscardedOnUnmount ? 0 : undefined,
      placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    },
    storeQueryClient
  );
  return data;
}

export function createStoreQueryClient(store: Store): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true } },
  });
  store.subscribe((changedTopics) => void refreshQueries(queryClient, [...changedTopics]));
  return queryClient;
}

async function refreshQueries(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  const cache = queryClient.getQueryCache();
  const staleQueries = new Set<unknown>(topics.flatMap((topic) => cache.findAll({ queryKey: [{ [topic]: true }] })));
  const isStale = (query: unknown) => staleQueries.has(query);

  // Dropping unobserved results keeps a screen that opens later from showing them first.
  queryClient.removeQueries({ predicate: (query) => isStale(query) && query.getObserversCount() === 0 });
  // Invalidation alone would reuse a first read that began before the write.
  await queryClient.cancelQueries({ predicate: isStale });
  await queryClient.invalidateQueries({ predicate: isStale });
}
