import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { range, sum } from 'remeda';
import { createRecipe } from '@test/factories/meals';
import { CATALOG_QUERY_KEY } from './catalog';
import { createCatalogPersister } from './catalog-persister';
import type { Recipe } from './generated/schema';

const RECIPES_KEY = [CATALOG_QUERY_KEY, '/recipes'];
const INGREDIENTS_KEY = [CATALOG_QUERY_KEY, '/ingredients'];

/** Each recipe takes about 2 KB, as the bundled ones do, partly in two-byte characters. */
function createCatalog(recipeCount: number, name = 'Soup'): Recipe[] {
  const steps = ['Sauté at 200°. '.repeat(100)];
  return range(0, recipeCount).map((index) => createRecipe({ id: `recipe-${10_000 + index}`, name, steps }));
}

/** Starts a process on the stored `entries`. It is killed after `maxWriteCount` writes. */
async function launchApp(entries: Map<string, string>, maxWriteCount = Infinity) {
  const writtenKeys: string[] = [];
  const persister = createCatalogPersister({
    getItem: async (key) => entries.get(key),
    removeItem: async (key) => void entries.delete(key),
    async setItem(key, value) {
      if (writtenKeys.push(key) <= maxWriteCount) entries.set(key, value);
    },
  });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await persistQueryClientRestore({ queryClient, persister });

  async function saveCollection(queryKey: string[], items: unknown[]) {
    queryClient.setQueryData(queryKey, items);
    await persistQueryClientSave({ queryClient, persister });
  }
  return { queryClient, writtenKeys, saveCollection };
}

async function createStoredCatalog(recipeCount: number) {
  const entries = new Map<string, string>();
  await (await launchApp(entries)).saveCollection(RECIPES_KEY, createCatalog(recipeCount));
  return entries;
}

async function restoreRecipes(entries: Map<string, string>) {
  return (await launchApp(entries)).queryClient.getQueryData<Recipe[]>(RECIPES_KEY) ?? [];
}

function listEntrySizes(entries: Map<string, string>) {
  return [...entries.values()].map((value) => Buffer.byteLength(value));
}

it('restores 1,200 recipes in their order', async () => {
  const entries = await createStoredCatalog(1200);

  expect(await restoreRecipes(entries)).toEqual(createCatalog(1200));
});

it('restores the other collections', async () => {
  const entries = await createStoredCatalog(10);
  await (await launchApp(entries)).saveCollection(INGREDIENTS_KEY, [{ name: 'onion' }]);

  const { queryClient } = await launchApp(entries);

  expect(queryClient.getQueryData(INGREDIENTS_KEY)).toEqual([{ name: 'onion' }]);
});

describe.each([1200, 20_000])('with %i recipes', (recipeCount) => {
  it('keeps every entry below 2 MB', async () => {
    expect(Math.max(...listEntrySizes(await createStoredCatalog(recipeCount)))).toBeLessThan(2_000_000);
  });

  it('leaves 800 KB of the 6 MB for the other collections', async () => {
    expect(sum(listEntrySizes(await createStoredCatalog(recipeCount)))).toBeLessThan(5_200_000);
  });
});

it('keeps as many recipes as fit when the catalog exceeds the storage', async () => {
  const recipes = await restoreRecipes(await createStoredCatalog(5000));

  expect(recipes.length).toBeGreaterThan(2400);
});

it('holds every recipe once after a process is killed during a save', async () => {
  const entries = await createStoredCatalog(1200);
  await (await launchApp(entries, 7)).saveCollection(RECIPES_KEY, createCatalog(1200, 'Renamed soup'));

  const recipes = await restoreRecipes(entries);

  expect(recipes.map(({ id }) => id)).toEqual(createCatalog(1200).map(({ id }) => id));
});

it('completes an interrupted save on the next launch', async () => {
  const entries = await createStoredCatalog(100);
  await (await launchApp(entries, 7)).saveCollection(RECIPES_KEY, createCatalog(100, 'Renamed soup'));

  await (await launchApp(entries)).saveCollection(RECIPES_KEY, createCatalog(100, 'Renamed soup'));

  expect(await restoreRecipes(entries)).toEqual(createCatalog(100, 'Renamed soup'));
});

it('writes nothing when a download equals the stored catalog', async () => {
  const { saveCollection, writtenKeys } = await launchApp(await createStoredCatalog(100));

  await saveCollection(RECIPES_KEY, createCatalog(100));

  expect(writtenKeys).toEqual([]);
});

it('writes one entry when one recipe is added', async () => {
  const { saveCollection, writtenKeys } = await launchApp(await createStoredCatalog(100));

  await saveCollection(RECIPES_KEY, createCatalog(101));

  expect(writtenKeys).toHaveLength(1);
});
