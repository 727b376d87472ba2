import { and, eq } from 'drizzle-orm';
import type { Database } from '@/database/database';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { ownRecipes, planEntries } from '@/database/schema/meals';
import type { OwnRecipe } from '@/domain/records';

export function listOwnRecipes(database: Database): Promise<OwnRecipe[]> {
  return database.select().from(ownRecipes).orderBy(ownRecipes.name);
}

/** Planned entries read the current recipe, so they take its last version as their snapshot. */
export async function deleteOwnRecipe(writer: RecordWriter, recipeId: string): Promise<void> {
  const recipeSnapshot = await findRecord(writer.database, 'ownRecipe', recipeId);
  if (!recipeSnapshot) return;

  const entries = await writer.database
    .select()
    .from(planEntries)
    .where(and(eq(planEntries.recipeId, recipeId), eq(planEntries.status, 'planned')));
  const updatedEntries = entries.map((entry) => ({ ...entry, recipeSnapshot }));
  await writer.saveRecords('planEntry', updatedEntries);
  await writer.deleteRecords('ownRecipe', [recipeId]);
}
