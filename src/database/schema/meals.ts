import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Aisle, Unit } from '@/api/generated/schema';
import type { OwnRecipe, PlanEntry, ShoppingItem } from '@/domain/records';

export const ownRecipes = sqliteTable('own_recipes', {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  name: text().notNull(),
  servings: integer().notNull(),
  prepMinutes: integer().notNull(),
  cuisine: text().$type<OwnRecipe['cuisine']>().notNull(),
  dietTags: text({ mode: 'json' }).$type<OwnRecipe['dietTags']>().notNull(),
  mealSlots: text({ mode: 'json' }).$type<OwnRecipe['mealSlots']>().notNull(),
  ingredients: text({ mode: 'json' }).$type<OwnRecipe['ingredients']>().notNull(),
  steps: text({ mode: 'json' }).$type<string[]>().notNull(),
  kcal: real().notNull(),
  protein: real().notNull(),
  carbs: real().notNull(),
  fat: real().notNull(),
  imageUrl: text(),
});

export const favourites = sqliteTable('favourites', {
  id: text().primaryKey(),
  createdAt: integer().notNull(),
});

export const planEntries = sqliteTable(
  'plan_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    slot: text().$type<PlanEntry['slot']>().notNull(),
    recipeId: text(),
    recipeSnapshot: text({ mode: 'json' }).$type<PlanEntry['recipeSnapshot']>(),
    servings: integer().notNull(),
    status: text().$type<PlanEntry['status']>().notNull(),
    note: text().notNull(),
    substitutions: text({ mode: 'json' }).$type<PlanEntry['substitutions']>().notNull(),
    deductions: text({ mode: 'json' }).$type<PlanEntry['deductions']>().notNull(),
    sourceEntryId: text(),
  },
  (table) => [index('plan_entries_date').on(table.date), index('plan_entries_source').on(table.sourceEntryId)]
);

export const shoppingItems = sqliteTable(
  'shopping_items',
  {
    id: text().primaryKey(),
    weekStart: text().notNull(),
    name: text().notNull(),
    qty: real().notNull(),
    unit: text().$type<Unit>().notNull(),
    aisle: text().$type<Aisle>().notNull(),
    source: text().$type<ShoppingItem['source']>().notNull(),
    checked: integer({ mode: 'boolean' }).notNull(),
    checkedQty: real().notNull(),
  },
  (table) => [index('shopping_items_week_start').on(table.weekStart)]
);

export const pantryItems = sqliteTable('pantry_items', {
  id: text().primaryKey(),
  name: text().notNull(),
  qty: real(),
  unit: text().$type<Unit>(),
  aisle: text().$type<Aisle>().notNull(),
});
