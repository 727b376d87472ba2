import type { Database } from '@/database/database';
import { createRecordId } from '@/database/record-id';
import type { RecordWriter } from '@/database/record-writer';
import { pantryItems } from '@/database/schema/meals';
import { mergePantryItem } from '@/domain/pantry/pantry-items';
import type { PantryItem } from '@/domain/records';

export function listPantryItems(database: Database): Promise<PantryItem[]> {
  return database.select().from(pantryItems).orderBy(pantryItems.id);
}

export async function addPantryItems(writer: RecordWriter, additions: Omit<PantryItem, 'id'>[]): Promise<void> {
  const itemsById = new Map((await listPantryItems(writer.database)).map((item) => [item.id, item]));
  const changedItemsById = new Map<string, PantryItem>();
  for (const addition of additions) {
    const item = mergePantryItem([...itemsById.values()], { ...addition, id: createRecordId() });
    itemsById.set(item.id, item);
    changedItemsById.set(item.id, item);
  }
  await writer.saveRecords('pantryItem', [...changedItemsById.values()]);
}
