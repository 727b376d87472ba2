import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey } from '@tanstack/react-query';
import type { AsyncStorage, PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { groupBy, isDeepEqual, isDefined, partition, range, sortBy, takeWhile } from 'remeda';
import { hashToFraction } from '@/domain/hash';
import { CATALOG_QUERY_KEY } from './catalog';
import type { Recipe } from './generated/schema';

// AsyncStorage on Android holds 6 MB in all and about 2 MB an entry. The recipes take at most 5.1 MB of that.
const RECIPE_SHARD_COUNT = 16;
const MAX_RECIPE_SHARD_BYTES = 320_000;
const RECIPES_QUERY_HASH = hashKey([CATALOG_QUERY_KEY, '/recipes']);

type PersistedQuery = PersistedClient['clientState']['queries'][number];
type RecipesQuery = PersistedQuery & { state: { data: Recipe[] } };

/**
 * Spreads the recipes over several entries by id, with the other collections in one more. Each entry is valid by
 * itself and is replaced atomically, so an interrupted save leaves every recipe in either its old or its new version.
 */
export function createCatalogPersister(storage: AsyncStorage): Persister {
  const collectionsShard = createShardPersister(storage, 'catalog.collections');
  const recipeShards = range(0, RECIPE_SHARD_COUNT).map((index) =>
    createShardPersister(storage, `catalog.recipes.${index}`)
  );
  const shards = [collectionsShard, ...recipeShards];

  async function persistRecipes(client: PersistedClient, query: RecipesQuery): Promise<void> {
    const recipesByShardIndex = groupBy(query.state.data, getShardIndex);
    const saves = recipeShards.map(async (shard, index) =>
      shard.persistClient(replaceQueries(client, [replaceRecipes(query, recipesByShardIndex[index] ?? [])]))
    );
    await Promise.all(saves);
  }

  return {
    async persistClient(client) {
      const [[recipesQuery], otherQueries] = partition(client.clientState.queries, isRecipesQuery);
      await Promise.all([
        collectionsShard.persistClient(replaceQueries(client, otherQueries)),
        recipesQuery && persistRecipes(client, recipesQuery),
      ]);
    },
    async restoreClient() {
      const clients = await Promise.all(shards.map(async (shard) => shard.restoreClient()));
      return mergeShards(clients.filter(isDefined));
    },
    async removeClient() {
      for (const shard of shards) await shard.removeClient();
    },
  };
}

/** Writes only when the data differs from what is stored: a refetch alone changes just the timestamps. */
function createShardPersister(storage: AsyncStorage, key: string): Persister {
  const persister = createAsyncStoragePersister({ storage, key, serialize: serialiseShard });
  let storedData: unknown[] = [];

  return {
    async persistClient(client) {
      if (isDeepEqual(listData(client), storedData)) return;
      storedData = listData(client);
      await persister.persistClient(client);
    },
    async restoreClient() {
      const client = await persister.restoreClient();
      storedData = client ? listData(client) : [];
      return client;
    },
    removeClient() {
      storedData = [];
      return persister.removeClient();
    },
  };
}

/** Leaves out the recipes that exceed the shard's size. Those need a connection after a restart. */
function serialiseShard(client: PersistedClient): string {
  const query = client.clientState.queries.find(isRecipesQuery);
  if (!query) return JSON.stringify(client);

  const encoder = new TextEncoder();
  let byteCount = 0;
  const fittingRecipes = takeWhile(query.state.data, (recipe) => {
    byteCount += encoder.encode(JSON.stringify(recipe)).length;
    return byteCount <= MAX_RECIPE_SHARD_BYTES;
  });
  return JSON.stringify(replaceQueries(client, [replaceRecipes(query, fittingRecipes)]));
}

function mergeShards(clients: PersistedClient[]): PersistedClient | undefined {
  const [firstClient] = clients;
  if (!firstClient) return undefined;

  const queries = clients.flatMap((client) => client.clientState.queries);
  const [recipesQueries, otherQueries] = partition(queries, isRecipesQuery);
  const recipes = recipesQueries.flatMap((query) => query.state.data);
  const recipesInServerOrder = sortBy(recipes, ({ id }) => id);
  const mergedQueries = recipesQueries.slice(0, 1).map((query) => replaceRecipes(query, recipesInServerOrder));
  return replaceQueries(firstClient, [...otherQueries, ...mergedQueries]);
}

function isRecipesQuery(query: PersistedQuery): query is RecipesQuery {
  return query.queryHash === RECIPES_QUERY_HASH;
}

function getShardIndex({ id }: Recipe): number {
  return Math.floor(hashToFraction(id) * RECIPE_SHARD_COUNT);
}

function listData(client: PersistedClient): unknown[] {
  return client.clientState.queries.map((query) => query.state.data);
}

function replaceQueries(client: PersistedClient, queries: PersistedQuery[]): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

function replaceRecipes(query: PersistedQuery, recipes: Recipe[]): PersistedQuery {
  return { ...query, state: { ...query.state, data: recipes } };
}
