import type { ApiClient } from './client';

type Page<Item> = { items: Item[]; nextCursor: string | null };

export async function fetchAllPages<Item>(client: ApiClient, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = (await client.get<Page<Item>>(path, { params: { cursor } })).data;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
