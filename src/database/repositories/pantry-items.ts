import type { Database } from '@/database/database';
import { createRecordId } from '@/database/record-id';
import type { RecordWriter } from '@/database/record-writer';
import { pantryItems } from '@/database/schema/meals';
import { mergePantryItem } from '@/domain/pantry/pantry-items';
import type { PantryItem } from '@/domain/records';

export function listPantryItems(database: Database): Promise<PantryItem[]> {
  return database.select().from(pantryItems).orderBy(pantryItems.id);
}

export async function addPantryItem(writer: RecordWriter, fields: Omit<PantryItem, 'id'>): Promise<void> {
  const storedItems = await listPantryItems(writer.database);
  await writer.saveRecord('pantryItem', mergePantryItem(storedItems, { ...fields, id: createRecordId() }));
}
