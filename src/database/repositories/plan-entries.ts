import { and, between, eq, inArray, or } from 'drizzle-orm';
import type { Database } from '@/database/database';
import { ownRecipes, planEntries } from '@/database/schema/meals';
import { isInRange, type DateRange } from '@/domain/dates';
import { buildMeals, compareCells, type Meal } from '@/domain/meal-plan/meals';

/**
 * Returns the meals of `range` by date and slot. A planned entry of an own recipe has the current recipe in
 * `recipeSnapshot` for as long as that recipe exists.
 */
export async function listMeals(database: Database, range: DateRange): Promise<Meal[]> {
  const isEntryInRange = between(planEntries.date, range.startDate, range.endDate);
  const entryIds = database.select({ id: planEntries.id }).from(planEntries).where(isEntryInRange);
  const sourceIds = database.select({ id: planEntries.sourceEntryId }).from(planEntries).where(isEntryInRange);

  // Leftover links can cross the ends of the range, so the linked entries are read too.
  const rows = await database
    .select({ entry: planEntries, ownRecipe: ownRecipes })
    .from(planEntries)
    .leftJoin(ownRecipes, and(eq(ownRecipes.id, planEntries.recipeId), eq(planEntries.status, 'planned')))
    .where(or(isEntryInRange, inArray(planEntries.id, sourceIds), inArray(planEntries.sourceEntryId, entryIds)));

  const entries = rows.map(({ entry, ownRecipe }) => ({ ...entry, recipeSnapshot: ownRecipe ?? entry.recipeSnapshot }));
  return buildMeals(entries)
    .filter((meal) => isInRange(meal.date, range))
    .sort((first, second) => compareCells(first, second) || first.id.localeCompare(second.id));
}
