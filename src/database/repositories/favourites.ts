import type { Database } from '@/database/database';
import type { RecordWriter } from '@/database/record-writer';
import { favourites } from '@/database/schema/meals';

export async function listFavouriteIds(database: Database): Promise<ReadonlySet<string>> {
  const rows = await database.select({ id: favourites.id }).from(favourites);
  return new Set(rows.map((row) => row.id));
}

export function setFavourite(writer: RecordWriter, recipeId: string, isFavourite: boolean): Promise<void> {
  return isFavourite
    ? writer.saveRecord('favourite', { id: recipeId, createdAt: Date.now() })
    : writer.deleteRecords('favourite', [recipeId]);
}
