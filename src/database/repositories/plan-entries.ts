import { and, between, eq, inArray, or } from 'drizzle-orm';
import { omit } from 'remeda';
import type { Recipe, Substitution } from '@/api/generated/schema';
import type { Database } from '@/database/database';
import { createRecordId } from '@/database/record-id';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { ownRecipes, planEntries } from '@/database/schema/meals';
import { isInRange, type DateRange } from '@/domain/dates';
import { buildMeals, buildPlanEntry, compareCells, type Meal, type PlanCell } from '@/domain/meal-plan/meals';
import { normaliseName } from '@/domain/names';
import { detachAllLinks, detachLinksOutOfRange } from './leftovers';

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

export async function findMeal(database: Database, entryId: string): Promise<Meal | null> {
  const entry = await findRecord(database, 'planEntry', entryId);
  if (!entry) return null;
  const meals = await listMeals(database, { startDate: entry.date, endDate: entry.date });
  return meals.find(({ id }) => id === entryId) ?? null;
}

export async function hasPlanEntries(database: Database): Promise<boolean> {
  const rows = await database.select({ id: planEntries.id }).from(planEntries).limit(1);
  return rows.length > 0;
}

/** A null `recipe` adds a free-text meal, named by `note`. */
export async function addPlanEntry(
  writer: RecordWriter,
  fields: PlanCell & { recipe: Recipe | null; servings: number; note?: string }
): Promise<void> {
  await writer.saveRecord('planEntry', buildPlanEntry({ ...fields, id: createRecordId() }));
}

export async function movePlanEntry(writer: RecordWriter, entryId: string, { date, slot }: PlanCell): Promise<void> {
  await detachLinksOutOfRange(writer, entryId, { date, slot });
  await writer.updateRecord('planEntry', entryId, { date, slot });
}

/**
 * Clears the substitutions and leftover links. A null `recipe` makes a free-text meal, named by `name`. A cooked entry
 * is left alone, because its ingredients are already deducted.
 */
export async function swapPlanEntryRecipe(
  writer: RecordWriter,
  entryId: string,
  recipe: Recipe | null,
  name = ''
): Promise<void> {
  const entry = await findRecord(writer.database, 'planEntry', entryId);
  if (!entry || entry.status === 'done') return;
  const note = recipe && entry.recipeSnapshot ? entry.note : name;
  await detachAllLinks(writer, entryId);
  await writer.saveRecord('planEntry', buildPlanEntry({ ...entry, recipe, note }));
}

export async function deletePlanEntry(writer: RecordWriter, entryId: string): Promise<void> {
  await detachAllLinks(writer, entryId);
  await writer.deleteRecords('planEntry', [entryId]);
}

/** A null `substitution` leaves the ingredient out. */
export async function saveSubstitution(
  writer: RecordWriter,
  entryId: string,
  ingredientName: string,
  substitution: Substitution | null
): Promise<void> {
  const entry = await findRecord(writer.database, 'planEntry', entryId);
  if (!entry) return;
  const substitutions = { ...entry.substitutions, [normaliseName(ingredientName)]: substitution };
  await writer.saveRecord('planEntry', { ...entry, substitutions });
}

export async function deleteSubstitution(writer: RecordWriter, entryId: string, ingredientName: string): Promise<void> {
  const entry = await findRecord(writer.database, 'planEntry', entryId);
  if (!entry) return;
  const substitutions = omit(entry.substitutions, [normaliseName(ingredientName)]);
  await writer.saveRecord('planEntry', { ...entry, substitutions });
}
