import { notifyManager, QueryClient, QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import axios from 'axios';
import { Provider as AtomProvider } from 'jotai';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { CATALOG_QUERY_KEY } from '@/api/catalog';
import type { Ingredient, Program, Recipe } from '@/api/generated/schema';
import { exchangeChanges } from '@/api/sync';
import { SheetHost } from '@/components/sheets/sheet-host';
import { ToastHost } from '@/components/toast-host';
import type { Store } from '@/database/store';
import type { Profile } from '@/domain/records';
import { AccountContext, type Account } from '@/hooks/use-account';
import { ProfileContext } from '@/hooks/use-profile';
import { createStoreQueryClient } from '@/hooks/use-store-query';
import { ServicesContext } from '@/services/services-context';
import { createSyncEngine } from '@/sync/sync-engine';
import { createProfile } from './factories/profile';
import { createFakeServices } from './fakes/fake-services';
import { createStore } from './sqlite';

configure({ asyncUtilTimeout: 15_000 });
// A query can settle between two steps of a test, and React warns about an update outside `act`.
notifyManager.setNotifyFunction((notify) => act(notify));
// Query garbage collection runs on five-minute timers, which would keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

type Options = {
  store?: Store;
  profile?: Partial<Profile>;
  services?: ReturnType<typeof createFakeServices>;
  catalog?: { recipes?: Recipe[]; ingredients?: Ingredient[]; programs?: Program[] };
};

function createAccount(store: Store, apiUrl: string): Account {
  const apiClient = axios.create({ baseURL: apiUrl });
  return {
    token: 'token',
    accountId: 'account',
    email: 'member@example.com',
    store,
    storeQueryClient: createStoreQueryClient(store),
    apiClient,
    syncEngine: createSyncEngine(store, (request) => exchangeChanges(apiClient, request)),
  };
}

function createCatalogCache(catalog: Options['catalog'] = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  for (const collection of ['recipes', 'ingredients', 'programs'] as const) {
    queryClient.setQueryData([CATALOG_QUERY_KEY, `/${collection}`], catalog[collection] ?? []);
  }
  return queryClient;
}

/**
 * Renders `element` for a signed-in member who is offline, on real SQLite. There is no navigator, and True Sheet's mock
 * reports no dismissal: Playwright covers both.
 */
export async function renderScreen(element: ReactElement, options: Options = {}) {
  const store = options.store ?? (await createStore());
  const services = options.services ?? createFakeServices();

  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={createCatalogCache(options.catalog)}>
        <AccountContext value={createAccount(store, services.apiUrl)}>
          <ProfileContext value={createProfile(options.profile)}>
            <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
              <AtomProvider>
                <GestureHandlerRootView>
                  {element}
                  <SheetHost />
                  <ToastHost />
                </GestureHandlerRootView>
              </AtomProvider>
            </SafeAreaInsetsContext>
          </ProfileContext>
        </AccountContext>
      </QueryClientProvider>
    </ServicesContext>
  );
  return { store, services };
}
